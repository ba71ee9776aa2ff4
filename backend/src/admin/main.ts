import 'reflect-metadata';
import { Command } from 'commander';
import { exitWithError } from '../operator-error';
import { addImportCommands } from './import-commands';
import { addSetupCommands } from './setup-commands';

const program = new Command('npm run admin --').description('Administer a Hoverbook database.');
addSetupCommands(program);
addImportCommands(program);
await program.parseAsync().catch(exitWithError);
