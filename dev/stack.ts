import { pino } from 'pino';
import { loadContent } from '../backend/src/content/load-content';
import { connectDatabase } from '../backend/src/database/data-source';
import { startServer } from '../backend/src/server';
import { parseSettings, settingsSchema } from '../backend/src/settings';
import { createDatabaseIfMissing } from './databases';
import { DemoIpLocator } from './demo-ip-locator';
import { seedDemoData } from './demo/seed-demo-data';
import { startMailInbox } from './mail-inbox';
import { startPreviewServer } from './preview-server';

export interface StackOptions {
  databaseUrl: string;
  mediaDirectory: string;
  apiPort: number;
  previewPort: number;
  hasDemoData: boolean;
  /** When set, the preview is a production build in this directory, without hot reloading. */
  buildDirectory?: string;
}

async function prepareDatabase(options: StackOptions): Promise<void> {
  await createDatabaseIfMissing(options.databaseUrl);
  const dataSource = await connectDatabase(options.databaseUrl);
  await dataSource.runMigrations();
  await loadContent(dataSource, options.mediaDirectory);
  if (options.hasDemoData) await seedDemoData(dataSource, options.mediaDirectory);
  await dataSource.destroy();
}

/** Starts the mail inbox, the real backend and the browser preview, all on loopback. */
export async function startStack(options: StackOptions) {
  await prepareDatabase(options);
  const inbox = await startMailInbox();
  const previewUrl = `http://127.0.0.1:${options.previewPort}`;
  const application = await startServer({
    logger: pino({ level: 'warn' }),
    ipLocator: new DemoIpLocator(),
    settings: parseSettings(settingsSchema, {
      DATABASE_URL: options.databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Hoverbook <no-reply@hoverbook.test>',
      MEDIA_DIR: options.mediaDirectory,
      PORT: String(options.apiPort),
      CORS_ORIGINS: `${previewUrl},http://localhost:${options.previewPort}`,
      RATE_LIMIT_PER_MINUTE: process.env.RATE_LIMIT_PER_MINUTE,
    }),
  });
  const apiUrl = await application.getUrl();
  const previewServer = await startPreviewServer({
    port: options.previewPort,
    buildDirectory: options.buildDirectory,
    apiUrl,
    inbox,
  });

  return {
    apiUrl,
    previewUrl,
    smtpUrl: inbox.smtpUrl,
    async close(): Promise<void> {
      await previewServer.close();
      await application.close();
      await inbox.close();
    },
  };
}
