import { fork } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Refusal } from '@hoverbook/core/common/refusal';
import type { ImportEntry, LineUnit } from '@hoverbook/core/import/import-job';
import { MAX_PARSE_TIME_MS } from '@hoverbook/core/import/limits';
import { importRefusals } from '@hoverbook/core/import/refusals';
import type { ImportRequest, ParsedSource } from './parse-source';

export type ParserMessage =
  | { type: 'entries'; entries: ImportEntry[] }
  | { type: 'done'; lineUnit: LineUnit }
  | ({ type: 'refusal' } & Pick<Refusal, 'status' | 'code' | 'text'>);

const MAX_HEAP_MEGABYTES = 768;

// The entry point is beside this module: as TypeScript in src/, and as a second bundle in dist/.
const { dir: directory, ext: extension } = path.parse(fileURLToPath(import.meta.url));
const ENTRY_PATH = path.join(directory, `parser-main${extension}`);
const LOADER_ARGUMENTS = extension === '.ts' ? ['--import', '@oxc-node/core/register'] : [];

/** A process, not a thread, so that a file which exhausts its memory cannot end the API. */
export function parseInChildProcess(request: ImportRequest): Promise<ParsedSource> {
  const child = fork(ENTRY_PATH, {
    execArgv: [...LOADER_ARGUMENTS, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: MAX_PARSE_TIME_MS,
  });
  const entries: ImportEntry[] = [];
  const result = new Promise<ParsedSource>((resolve, reject) => {
    child.on('message', (message: ParserMessage) => {
      if (message.type === 'entries') entries.push(...message.entries);
      else if (message.type === 'done') resolve({ entries, lineUnit: message.lineUnit });
      else reject(new Refusal(message.status, message.code, message.text));
    });
    child.on('error', reject);
    // The timeout and the heap limit both end the process with a signal.
    child.on('exit', (exitCode, signal) => {
      reject(
        signal
          ? importRefusals.tooComplex()
          : new Error(`The parser exited with code ${exitCode}.`),
      );
    });
    child.send(request);
  });
  return result.finally(() => child.kill());
}
