// The entry point of the child process that parses one file. It exits when the channel closes.
import { Refusal } from '@hoverbook/core/common/refusal';
import { splitIntoBatches } from '../database/batches';
import { type ImportRequest, parseSource } from './parse-source';
import type { ParserMessage } from './parser-process';

function sendMessage(message: ParserMessage): Promise<unknown> {
  return new Promise(resolve => process.send?.(message, resolve));
}

async function handleRequest(request: ImportRequest): Promise<void> {
  try {
    const { entries, lineUnit } = await parseSource(request);
    for (const batch of splitIntoBatches(entries))
      await sendMessage({ type: 'entries', entries: batch });
    await sendMessage({ type: 'done', lineUnit });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await sendMessage({
      type: 'refusal',
      status: error.status,
      code: error.code,
      text: error.text,
    });
  }
}

process.on('message', handleRequest);
