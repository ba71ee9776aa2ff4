import { exitWithError } from './operator-error';
import { startServer } from './server';
import { parseSettings, settingsSchema } from './settings';

try {
  const application = await startServer({ settings: parseSettings(settingsSchema, process.env) });
  application.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
} catch (error) {
  exitWithError(error);
}
