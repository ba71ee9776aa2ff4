import { createDependentGroup } from '@hoverbook/core/editor/dependents';
import { summarizeQuestion } from '@hoverbook/core/editor/record-summaries';
import type { RecordQuery } from '@hoverbook/core/editor/records';
import { collectPredictedIds } from '@hoverbook/core/exam/predicted-paper';
import type { QuestionInput } from '@hoverbook/core/exam/question';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { QuestionService } from '../../exam/question.service';
import { saveQuestions } from '../../exam/save-questions';
import { lockStudyContent } from '../../exam/study-revisions';
import type { RecordStore } from '../record-store';
import { assertReferencesExist } from './references';
import { findStudyInput, listStudyItems } from './study-items';

@Injectable()
export class QuestionStore implements RecordStore<QuestionInput> {
  readonly contentKind = 'question';
  readonly lockRecords = lockStudyContent;

  constructor(private readonly questions: QuestionService) {}

  async listSummaries(query: RecordQuery) {
    const questionPage = await this.questions.listQuestions(query);
    return { ...questionPage, items: questionPage.items.map(summarizeQuestion) };
  }

  async findInput(manager: EntityManager, id: string) {
    const question = await findStudyInput(manager, this.contentKind, id);
    if (!question) return null;
    const { revision, keyRevision, order, ...input } = question;
    return input;
  }

  async saveInput(manager: EntityManager, id: string, input: QuestionInput) {
    await assertReferencesExist(manager, 'key-point', [input.keyPointId]);
    await assertReferencesExist(manager, 'figure', [input.figureId]);
    await saveQuestions(manager, [{ id, content: input }]);
  }

  /** Retires the question, because past attempts still refer to it. */
  async deleteRecord(manager: EntityManager, id: string, current: QuestionInput) {
    await saveQuestions(manager, [{ id, content: { ...current, status: 'retired' } }]);
  }

  async listDependents(manager: EntityManager, id: string) {
    const papers = await listStudyItems(manager, 'predicted-paper');
    const paperTitles = papers
      .filter(paper => collectPredictedIds([paper]).has(id))
      .map(paper => paper.title);
    return [createDependentGroup('predicted-papers', paperTitles)];
  }
}
