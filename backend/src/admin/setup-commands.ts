import { emailSchema } from '@hoverbook/core/account/sign-in';
import type { Command } from 'commander';
import type { DataSource } from 'typeorm';
import { UserService } from '../account/user.service';
import { loadContent } from '../content/load-content';
import { OperatorError } from '../operator-error';
import { Clock } from '../platform/clock';
import { parseSettings, settingsSchema } from '../settings';
import { runWithDatabase } from './run-with-database';

async function applyMigrations(dataSource: DataSource): Promise<void> {
  const migrations = await dataSource.runMigrations();
  console.log(`Migrations applied: ${migrations.length}`);
}

async function loadShippedContent(dataSource: DataSource): Promise<void> {
  const { MEDIA_DIR } = parseSettings(settingsSchema.pick({ MEDIA_DIR: true }), process.env);
  const counts = await loadContent(dataSource, MEDIA_DIR);
  for (const [kind, count] of Object.entries(counts)) console.log(`${kind}: ${count} written`);
}

async function grantEditorRole(dataSource: DataSource, address: string): Promise<void> {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new OperatorError(`EMAIL must be an e-mail address, got "${address}".`);
  await new UserService(dataSource, new Clock()).grantEditorRole(email);
  console.log(`${email} is an editor.`);
}

export function addSetupCommands(program: Command): void {
  program
    .command('migrate')
    .description('apply pending database migrations')
    .action(() => runWithDatabase(applyMigrations, { allowPendingMigrations: true }));
  program
    .command('load-content')
    .description("load content/, keeping editors' changes and deletions")
    .action(() => runWithDatabase(loadShippedContent));
  program
    .command('grant-editor')
    .description('give an account the editor role, creating it if needed')
    .argument('<EMAIL>')
    .action((email: string) => runWithDatabase(dataSource => grantEditorRole(dataSource, email)));
}
