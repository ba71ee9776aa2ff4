import type { LicenceCategory } from '@hoverbook/core/exam/categories';
import { type Chapter, groupByChapter } from '@hoverbook/core/exam/chapters';
import type { Guide } from '@hoverbook/core/exam/guide';
import {
  getDefaultPaperRule,
  getPaperRuleId,
  type PaperFormat,
  type PaperRule,
} from '@hoverbook/core/exam/paper-rule';
import { listPaperQuestionIds, type PredictedPaper } from '@hoverbook/core/exam/predicted-paper';
import type { Question } from '@hoverbook/core/exam/question';
import { sortByOrder } from '@hoverbook/core/exam/sort-by-order';
import type {
  StudyChange,
  StudyContent,
  StudyContentKind,
} from '@hoverbook/core/exam/study-content';
import type {
  ChapterSummary,
  Figure,
  KeyPoint,
  RuleChange,
} from '@hoverbook/core/exam/study-notes';

export function getItemKey({ kind, id }: Pick<StudyChange, 'kind' | 'id'>): string {
  return `${kind}/${id}`;
}

function sortByChapter<Item extends { chapter: Chapter }>(items: Item[]): Item[] {
  return [...groupByChapter(items).values()].flat();
}

/** An immutable snapshot of the downloaded study content. Every list is in syllabus order. */
export class Bank {
  readonly questions: readonly Question[];
  readonly keyPoints: readonly KeyPoint[];
  readonly summaries: readonly ChapterSummary[];
  readonly ruleChanges: readonly RuleChange[];
  readonly figures: readonly Figure[];
  readonly guides: readonly Guide[];
  readonly predictedPapers: readonly PredictedPaper[];
  private readonly itemsByKey: Map<string, StudyChange>;

  constructor(items: StudyChange[]) {
    const listContent = <Kind extends StudyContentKind>(kind: Kind) =>
      items.filter(item => item.kind === kind).map(item => item.content as StudyContent[Kind]);
    this.questions = sortByChapter(sortByOrder(listContent('question')));
    this.keyPoints = sortByChapter(sortByOrder(listContent('key-point')));
    this.summaries = sortByChapter(listContent('summary'));
    this.ruleChanges = sortByOrder(listContent('rule-change'));
    this.figures = listContent('figure');
    this.guides = sortByOrder(listContent('guide'));
    this.predictedPapers = sortByOrder(listContent('predicted-paper'));
    this.itemsByKey = new Map(items.map(item => [getItemKey(item), item]));
  }

  /** `id` may be an empty link, such as the `figureId` of a question without a figure. */
  findItem<Kind extends StudyContentKind>(
    kind: Kind,
    id: string | null | undefined,
  ): StudyContent[Kind] | undefined {
    if (!id) return undefined;
    return this.itemsByKey.get(getItemKey({ kind, id }))?.content as StudyContent[Kind] | undefined;
  }

  getPaperRule(category: LicenceCategory, format: PaperFormat): PaperRule {
    return (
      this.findItem('paper-rule', getPaperRuleId(category, format)) ??
      getDefaultPaperRule(category, format)
    );
  }

  listPredictedPapers(category: LicenceCategory): PredictedPaper[] {
    return this.predictedPapers.filter(
      paper => this.listPaperQuestions(paper.id, category).length > 0,
    );
  }

  /** Omits questions that were retired after the paper was compiled. */
  listPaperQuestions(paperId: string, category: LicenceCategory): Question[] {
    const paper = this.findItem('predicted-paper', paperId);
    const questionIds = paper ? listPaperQuestionIds(paper, category) : [];
    return questionIds.flatMap(id => this.findItem('question', id) ?? []);
  }
}
