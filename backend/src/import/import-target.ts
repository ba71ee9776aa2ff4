import type { LocalizedText } from '@hoverbook/core/common/language';
import type { ImportDefaults, ImportEntry } from '@hoverbook/core/import/import-job';
import type { EntityManager } from 'typeorm';

/** Says why the entry's record is skipped, if the database already has it. */
export type DuplicateFinder = (entry: ImportEntry) => LocalizedText | undefined;

/** Saves the entries' records that are new, and returns their number. */
export type BatchSaver = (entries: ImportEntry[], defaults: ImportDefaults) => Promise<number>;

/** What differs between importing questions and importing places, once a file is parsed. */
export interface ImportTarget {
  createDuplicateFinder(manager: EntityManager): Promise<DuplicateFinder>;
  /** `manager` must be in a transaction. */
  createBatchSaver(manager: EntityManager): Promise<BatchSaver>;
}
