import { type Page, slicePage } from '@hoverbook/core/common/paging';
import type { DependentGroup } from '@hoverbook/core/editor/dependents';
import { type RecordSummary, searchSummaries } from '@hoverbook/core/editor/record-summaries';
import type { RecordQuery } from '@hoverbook/core/editor/records';
import type { EntityManager } from 'typeorm';

/** How one resource is stored. `RecordService` adds the rules that all resources share. */
export interface RecordStore<Input> {
  /** The `kind` under which load-content tracks the resource. Absent if none of it ships. */
  readonly contentKind?: string;
  /** Excludes writers other than editors, such as an import, until the transaction ends. */
  lockRecords?(manager: EntityManager): Promise<void>;
  listSummaries(query: RecordQuery): Promise<Page<RecordSummary>>;
  /** The record as the input that would save it unchanged, or null if it does not exist. */
  findInput(manager: EntityManager, id: string): Promise<Input | null>;
  /** Inserts or replaces the record. Refuses an input that refers to a missing record. */
  saveInput(manager: EntityManager, id: string, input: Input): Promise<void>;
  deleteRecord(manager: EntityManager, id: string, current: Input): Promise<void>;
  listDependents?(manager: EntityManager, id: string): Promise<DependentGroup[]>;
  listImageUrls?(input: Input): string[];
}

/** Searches and pages a resource that is small enough to read whole. */
export function createSummaryPage(summaries: RecordSummary[], query: RecordQuery) {
  return slicePage(query, searchSummaries(summaries, query.q));
}
