import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { exitWithError } from '../backend/src/operator-error';
import { parseSettings, portSchema, settingsSchema } from '../backend/src/settings';
import { getDevDatabaseUrl } from './databases';
import { startStack } from './stack';
import { TEST_LOGINS } from './test-logins';

const devSettingsSchema = z.object({
  DATABASE_URL: settingsSchema.shape.DATABASE_URL.default(getDevDatabaseUrl),
  MEDIA_DIR: z.string().default(fileURLToPath(new URL('../.data/media', import.meta.url))),
  PORT: settingsSchema.shape.PORT,
  PREVIEW_PORT: portSchema.default(3100),
});

try {
  const settings = parseSettings(devSettingsSchema, process.env);
  const stack = await startStack({
    databaseUrl: settings.DATABASE_URL,
    mediaDirectory: settings.MEDIA_DIR,
    apiPort: settings.PORT,
    previewPort: settings.PREVIEW_PORT,
    hasDemoData: true,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stack.close().then(() => process.exit(0), exitWithError));
  }

  console.log(`
Hoverbook is running. Ctrl-C stops it.

  App         ${stack.previewUrl}
  API         ${stack.apiUrl}  (described at /openapi.json)
  Mail inbox  ${stack.previewUrl}/inbox  (${stack.smtpUrl})

Test logins. Ask for a code in the app; it appears beside the phone frame and in the inbox.
`);
  for (const { email, role } of TEST_LOGINS) console.log(`  ${email.padEnd(24)}${role}`);
} catch (error) {
  exitWithError(error);
}
