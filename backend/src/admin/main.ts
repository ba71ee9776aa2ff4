import 'reflect-metadata';
import { Command } from 'commander';
import { exitWithError } from '../operator-error';
import { addSetupCommands } from './setup-commands';

const program = new Command('npm run admin --').description('Administer a Hoverbook database.');
addSetupCommands(program);
await program.parseAsync().catch(exitWithError);
