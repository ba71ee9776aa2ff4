import { createDependentGroup } from '@hoverbook/core/editor/dependents';
import { summarizeKeyPoint, summarizeQuestion } from '@hoverbook/core/editor/record-summaries';
import type { RecordInputs, RecordQuery } from '@hoverbook/core/editor/records';
import { groupByChapter } from '@hoverbook/core/exam/chapters';
import { sortByOrder } from '@hoverbook/core/exam/sort-by-order';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { QuestionEntity } from '../../exam/question.entity';
import { lockStudyContent, saveStudyContent } from '../../exam/study-revisions';
import { createSummaryPage, type RecordStore } from '../record-store';
import { assertReferencesExist } from './references';
import { findStudyInput, listStudyItems } from './study-items';

type KeyPointInput = RecordInputs['key-points'];

async function listLinkedRuleChanges(manager: EntityManager, keyPointId: string) {
  const ruleChanges = await listStudyItems(manager, 'rule-change');
  return ruleChanges.filter(ruleChange => ruleChange.keyPointId === keyPointId);
}

@Injectable()
export class KeyPointStore implements RecordStore<KeyPointInput> {
  readonly contentKind = 'key-point';
  readonly lockRecords = lockStudyContent;

  constructor(private readonly dataSource: DataSource) {}

  async listSummaries(query: RecordQuery) {
    const keyPoints = await listStudyItems(this.dataSource.manager, this.contentKind);
    const summaries = [...groupByChapter(sortByOrder(keyPoints)).values()]
      .flat()
      .filter(keyPoint => !query.chapter || keyPoint.chapter === query.chapter)
      .map(summarizeKeyPoint);
    return createSummaryPage(summaries, query);
  }

  findInput(manager: EntityManager, id: string) {
    return findStudyInput(manager, this.contentKind, id);
  }

  async saveInput(manager: EntityManager, id: string, input: KeyPointInput) {
    await assertReferencesExist(manager, 'figure', [input.figureId]);
    await saveStudyContent(manager, this.contentKind, [{ id, content: { ...input, id } }]);
  }

  async deleteRecord(manager: EntityManager, id: string) {
    const ruleChanges = await listLinkedRuleChanges(manager, id);
    const unlinkWrites = ruleChanges.map(ruleChange => ({
      id: ruleChange.id,
      content: { ...ruleChange, keyPointId: null },
    }));
    await saveStudyContent(manager, 'rule-change', unlinkWrites);
    await saveStudyContent(manager, this.contentKind, [{ id, content: null }]);
  }

  async listDependents(manager: EntityManager, id: string) {
    const questions = await manager.find(QuestionEntity, {
      where: { keyPointId: id, status: Not('retired') },
      order: { sortOrder: 'ASC' },
    });
    const stems = questions.map(({ content }) => summarizeQuestion(content).title);
    const ruleChanges = await listLinkedRuleChanges(manager, id);
    const subjects = ruleChanges.map(ruleChange => ruleChange.subject);
    return [
      createDependentGroup('questions', stems),
      createDependentGroup('rule-changes', subjects),
    ];
  }
}
