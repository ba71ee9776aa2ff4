import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createEntry } from '@hoverbook/core/import/entries';
import type { ImportDefaults, ImportEntry, ImportKind } from '@hoverbook/core/import/import-job';
import type { EntityManager } from 'typeorm';
import { splitIntoBatches } from '../database/batches';
import { loadBrandIdsByName, placeTarget } from './import-places';
import { questionTarget } from './import-questions';
import type { ImportRequest, ParsedSource } from './parse-source';
import { parseInChildProcess } from './parser-process';

const TARGETS = { questions: questionTarget, places: placeTarget };

interface CommitRequest {
  kind: ImportKind;
  batches: Iterable<ImportEntry[]> | AsyncIterable<ImportEntry[]>;
  defaults: ImportDefaults;
  onProgress(processedCount: number): unknown;
}

/** Parses the source and marks the records that the database already has. Writes nothing. */
export async function previewImport(
  manager: EntityManager,
  request: ImportRequest,
): Promise<ParsedSource> {
  const brandIdsByName = await loadBrandIdsByName(manager);
  const parsed = await parseInChildProcess({ ...request, brandIdsByName });
  const findDuplicate = await TARGETS[request.kind].createDuplicateFinder(manager);

  const entries: ImportEntry[] = [];
  for (const batch of splitIntoBatches(parsed.entries)) {
    for (const entry of batch) {
      const message = findDuplicate(entry);
      entries.push(message ? createEntry(entry, 'duplicate', entry.excerpt, message) : entry);
    }
    await yieldToEventLoop();
  }
  return { ...parsed, entries };
}

/** Saves a preview's records and returns how many were new. Call it in a transaction. */
export async function commitImport(
  manager: EntityManager,
  request: CommitRequest,
): Promise<number> {
  const saveBatch = await TARGETS[request.kind].createBatchSaver(manager);
  let savedCount = 0;
  let processedCount = 0;
  for await (const batch of request.batches) {
    savedCount += await saveBatch(batch, request.defaults);
    processedCount += batch.length;
    await request.onProgress(processedCount);
  }
  return savedCount;
}
