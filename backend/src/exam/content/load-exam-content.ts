import { listDefaultPaperRules } from '@hoverbook/core/exam/paper-rule';
import type { StudyContent, StudyContentKind } from '@hoverbook/core/exam/study-content';
import type { ContentContext, LoadedCounts } from '../../content/load-content';
import { claimChangedContent } from '../../content/shipped-content';
import { saveQuestions } from '../save-questions';
import { lockStudyContent, saveStudyContent } from '../study-revisions';
import { readExamContent } from './exam-content-files';

export async function loadExamContent({
  manager,
  contentDirectory,
}: ContentContext): Promise<LoadedCounts> {
  async function claimWrites<Item extends { id: string }>(kind: StudyContentKind, items: Item[]) {
    const changedItems = await claimChangedContent(manager, kind, items);
    return changedItems.map(content => ({ id: content.id, content }));
  }

  async function loadItems<Kind extends Exclude<StudyContentKind, 'question'>>(
    kind: Kind,
    items: StudyContent[Kind][],
  ) {
    const revisions = await saveStudyContent(manager, kind, await claimWrites(kind, items));
    return revisions.length;
  }

  const content = await readExamContent(contentDirectory);
  await lockStudyContent(manager);
  const questions = await saveQuestions(manager, await claimWrites('question', content.questions));
  return {
    questions: questions.length,
    keyPoints: await loadItems('key-point', content.keyPoints),
    summaries: await loadItems('summary', content.summaries),
    ruleChanges: await loadItems('rule-change', content.ruleChanges),
    figures: await loadItems('figure', content.figures),
    guides: await loadItems('guide', content.guides),
    predictedPapers: await loadItems('predicted-paper', content.predictedPapers),
    paperRules: await loadItems('paper-rule', listDefaultPaperRules()),
  };
}
