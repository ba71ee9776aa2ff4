import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { startMailInbox } from '../../dev/mail-inbox';
import { UserService } from '../src/account/user.service';
import { connectDatabase } from '../src/database/data-source';
import { type ServerOptions, startServer } from '../src/server';
import { parseSettings, settingsSchema } from '../src/settings';
import { createApiClient, signInClient } from './api-client';
import { TestClock } from './test-clock';

type TestServerOptions = Omit<ServerOptions, 'settings'> & { environment?: NodeJS.ProcessEnv };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real backend on a free port, with a migrated empty database and an SMTP inbox of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoverbook-media-'));
  const dataSource = await connectDatabase(databaseUrl);
  await dataSource.runMigrations();

  const inbox = await startMailInbox();
  const clock = new TestClock();
  const logLines: string[] = [];
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'no-reply@example.test',
    MEDIA_DIR: mediaDirectory,
    PORT: '0',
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
      await dataSource.destroy();
      await inbox.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
