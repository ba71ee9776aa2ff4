import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const LOADER_ARGUMENTS = ['--import', '@oxc-node/core/register'];

/** Runs a TypeScript entry point as the npm scripts do, with only `environment` as its settings. */
export function runScript(scriptArguments: string[], environment: NodeJS.ProcessEnv) {
  return new Promise<{ exitCode: unknown; stdout: string; stderr: string }>(resolve => {
    execFile(
      process.execPath,
      [...LOADER_ARGUMENTS, ...scriptArguments],
      { cwd: PROJECT_DIRECTORY, env: environment, maxBuffer: Infinity },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export function runAdminCommand(commandArguments: string[], environment: NodeJS.ProcessEnv) {
  return runScript(['backend/src/admin/main.ts', ...commandArguments], environment);
}
