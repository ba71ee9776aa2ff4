import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createApiClient } from '../api-client';
import { LOADER_ARGUMENTS, PROJECT_DIRECTORY } from '../run-script';

/** Starts the production entry point in a child process, and resolves once it listens. */
export async function startApiProcess(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [...LOADER_ARGUMENTS, 'backend/src/main.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).url);
    });
    child.on('exit', code => reject(new Error(`The API exited with code ${code} during start-up`)));
  });

  return {
    url,
    logLines,
    createClient: (member?) => createApiClient(url, member?.token),
    /** Resolves to the exit code, which is null if `signal` ended the process. */
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}
