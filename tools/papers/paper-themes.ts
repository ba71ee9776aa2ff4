import type { LocalizedText } from '@hoverbook/core/common/language';
import type { Question } from '@hoverbook/core/exam/question';

export interface PaperTheme {
  id: string;
  title: LocalizedText;
  reason: LocalizedText;
  isInFocus(question: Question, latestYear: number): boolean;
}

export const PAPER_THEMES: PaperTheme[] = [
  {
    id: 'new-rules',
    title: { zh: '预测卷一：新规重点', en: 'Paper 1: the new rules' },
    reason: {
      zh: '两部修订法律和两项国家标准已于 2026 年生效。本卷法规部分优先选入本年度新题，其余章节按考点权重选题。',
      en: 'Two revised laws and two national standards took effect in 2026. The law section favours the latest questions, and the other chapters follow topic weight.',
    },
    isInFocus: ({ chapter, yearTag }, latestYear) => chapter === 'law' && yearTag === latestYear,
  },
  {
    id: 'frequent-topics',
    title: { zh: '预测卷二：高频考点', en: 'Paper 2: frequent topics' },
    reason: {
      zh: '从每章权重最高的考点中选题，并像正式考试一样以单选题为主，适合检验基础是否扎实。',
      en: 'Drawn from the most heavily weighted topics of each chapter, and mostly single choice, as in the real exam. Use it to check your fundamentals.',
    },
    isInFocus: ({ type }) => type === 'single',
  },
  {
    id: 'applied-questions',
    title: { zh: '预测卷三：识图与情景', en: 'Paper 3: figures and scenarios' },
    reason: {
      zh: '在高权重考点中优先选入识图题和情景题，检验你能否把知识用到实际飞行中，而不只是记住答案。',
      en: 'Favours figure and scenario questions on heavily weighted topics, to show whether you can apply what you know rather than recall an answer.',
    },
    isInFocus: ({ figureId, isScenario }) => Boolean(figureId || isScenario),
  },
];
