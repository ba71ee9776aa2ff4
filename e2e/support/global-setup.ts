import { fork } from 'node:child_process';
import { once } from 'node:events';

// The stack needs its own process: Playwright's TypeScript loader emits no decorator metadata.
export default async function startStackProcess() {
  const child = fork(new URL('stack-process.ts', import.meta.url), {
    execArgv: ['--import', '@oxc-node/core/register'],
    env: { ...process.env, RATE_LIMIT_PER_MINUTE: '1000000' },
  });
  const exitEvent = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exitEvent]);
  if (child.exitCode !== null) throw new Error(`The stack exited with code ${child.exitCode}.`);
  process.env.STACK_ADDRESSES = JSON.stringify(addresses);

  return async function stopStackProcess() {
    child.disconnect();
    await exitEvent;
  };
}
