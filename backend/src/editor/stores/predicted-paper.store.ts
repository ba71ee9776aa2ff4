import type { RecordInputs, RecordQuery } from '@hoverbook/core/editor/records';
import { sortByOrder } from '@hoverbook/core/exam/sort-by-order';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockStudyContent, saveStudyContent } from '../../exam/study-revisions';
import { createSummaryPage, type RecordStore } from '../record-store';
import { assertReferencesExist } from './references';
import { findStudyInput, listStudyItems } from './study-items';

type PredictedPaperInput = RecordInputs['predicted-papers'];

@Injectable()
export class PredictedPaperStore implements RecordStore<PredictedPaperInput> {
  readonly contentKind = 'predicted-paper';
  readonly lockRecords = lockStudyContent;

  constructor(private readonly dataSource: DataSource) {}

  async listSummaries(query: RecordQuery) {
    const papers = sortByOrder(await listStudyItems(this.dataSource.manager, this.contentKind));
    const summaries = papers.map(({ id, title, reason }) => ({ id, title, subtitle: reason }));
    return createSummaryPage(summaries, query);
  }

  findInput(manager: EntityManager, id: string) {
    return findStudyInput(manager, this.contentKind, id);
  }

  async saveInput(manager: EntityManager, id: string, input: PredictedPaperInput) {
    const questionIds = input.sections.flatMap(section => section.questionIds);
    await assertReferencesExist(manager, 'question', questionIds);
    await saveStudyContent(manager, this.contentKind, [{ id, content: { ...input, id } }]);
  }

  async deleteRecord(manager: EntityManager, id: string) {
    await saveStudyContent(manager, this.contentKind, [{ id, content: null }]);
  }
}
