import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { startMailInbox } from '../../dev/mail-inbox';
import { connectDatabase } from '../src/database/data-source';

/** A migrated empty database, a media directory and an SMTP inbox, with the settings for them. */
export async function startBackingServices() {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoverbook-media-'));
  const dataSource = await connectDatabase(databaseUrl);
  await dataSource.runMigrations();
  const inbox = await startMailInbox();

  return {
    dataSource,
    inbox,
    environment: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'no-reply@example.test',
      MEDIA_DIR: mediaDirectory,
      PORT: '0',
    },
    async close() {
      await dataSource.destroy();
      await inbox.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
