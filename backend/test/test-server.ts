import { pino } from 'pino';
import { UserService } from '../src/account/user.service';
import { type ServerOptions, startServer } from '../src/server';
import { parseSettings, settingsSchema } from '../src/settings';
import { createApiClient, signInClient } from './api-client';
import { startBackingServices } from './backing-services';
import { TestClock } from './test-clock';

type TestServerOptions = Omit<ServerOptions, 'settings'> & { environment?: NodeJS.ProcessEnv };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real backend on a free port, with a migrated empty database and an SMTP inbox of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const services = await startBackingServices();
  const { dataSource, inbox } = services;
  const clock = new TestClock();
  const logLines: string[] = [];
  const environment = {
    ...services.environment,
    RATE_LIMIT_PER_MINUTE: '10000000',
    ...options.environment,
  };
  const settings = parseSettings(settingsSchema, environment);
  const logger = pino({}, { write: line => logLines.push(line) });
  const application = await startServer({ clock, logger, ...options, settings });
  const url = await application.getUrl();
  const signInMember = (email?: string) => signInClient(url, inbox.findLatestCode, email);

  return {
    url,
    application,
    environment,
    settings,
    dataSource,
    inbox,
    clock,
    logLines,
    createVisitor: () => createApiClient(url),
    signInMember,
    async signInEditor() {
      const editor = await signInMember();
      await application.get(UserService).grantEditorRole(editor.email);
      return editor;
    },
    async close() {
      await application.close();
      await services.close();
    },
  };
}
