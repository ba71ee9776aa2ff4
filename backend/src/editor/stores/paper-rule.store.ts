import { commonRefusals } from '@hoverbook/core/common/refusal';
import { summarizePaperRule } from '@hoverbook/core/editor/record-summaries';
import type { RecordInputs, RecordQuery } from '@hoverbook/core/editor/records';
import { listDefaultPaperRules, type PaperRule } from '@hoverbook/core/exam/paper-rule';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockStudyContent, saveStudyContent } from '../../exam/study-revisions';
import { createSummaryPage, type RecordStore } from '../record-store';
import { findStudyInput, listStudyItems } from './study-items';

type PaperRuleInput = RecordInputs['paper-rules'];

function getDefaultRule(id: string): PaperRule {
  const defaultRule = listDefaultPaperRules().find(rule => rule.id === id);
  if (!defaultRule) throw commonRefusals.notFound();
  return defaultRule;
}

/** As on phones, a rule that is not stored has its default values. */
@Injectable()
export class PaperRuleStore implements RecordStore<PaperRuleInput> {
  readonly contentKind = 'paper-rule';
  readonly lockRecords = lockStudyContent;

  constructor(private readonly dataSource: DataSource) {}

  async listSummaries(query: RecordQuery) {
    const storedRules = await listStudyItems(this.dataSource.manager, this.contentKind);
    const rules = listDefaultPaperRules().map(
      defaultRule => storedRules.find(rule => rule.id === defaultRule.id) ?? defaultRule,
    );
    return createSummaryPage(rules.map(summarizePaperRule), query);
  }

  async findInput(manager: EntityManager, id: string) {
    const storedRule = await findStudyInput(manager, this.contentKind, id);
    const { questionCount, durationMin, passScore } = storedRule ?? getDefaultRule(id);
    return { questionCount, durationMin, passScore };
  }

  async saveInput(manager: EntityManager, id: string, input: PaperRuleInput) {
    const content = { ...getDefaultRule(id), ...input };
    await saveStudyContent(manager, this.contentKind, [{ id, content }]);
  }

  /** Restores the default values, because a category cannot be without a rule. */
  deleteRecord(manager: EntityManager, id: string) {
    return this.saveInput(manager, id, getDefaultRule(id));
  }
}
