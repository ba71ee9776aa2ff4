import { summarizeGuide } from '@hoverbook/core/editor/record-summaries';
import type { RecordInputs, RecordQuery } from '@hoverbook/core/editor/records';
import { sortByOrder } from '@hoverbook/core/exam/sort-by-order';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockStudyContent, saveStudyContent } from '../../exam/study-revisions';
import { createSummaryPage, type RecordStore } from '../record-store';
import { assertReferencesExist } from './references';
import { findStudyInput, listStudyItems } from './study-items';

type GuideInput = RecordInputs['guides'];

@Injectable()
export class GuideStore implements RecordStore<GuideInput> {
  readonly contentKind = 'guide';
  readonly lockRecords = lockStudyContent;

  constructor(private readonly dataSource: DataSource) {}

  async listSummaries(query: RecordQuery) {
    const guides = sortByOrder(await listStudyItems(this.dataSource.manager, this.contentKind));
    return createSummaryPage(guides.map(summarizeGuide), query);
  }

  findInput(manager: EntityManager, id: string) {
    return findStudyInput(manager, this.contentKind, id);
  }

  async saveInput(manager: EntityManager, id: string, input: GuideInput) {
    await assertReferencesExist(manager, 'figure', [input.figureId]);
    await saveStudyContent(manager, this.contentKind, [{ id, content: { ...input, id } }]);
  }

  async deleteRecord(manager: EntityManager, id: string) {
    await saveStudyContent(manager, this.contentKind, [{ id, content: null }]);
  }
}
