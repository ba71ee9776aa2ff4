import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { contentIdSchema } from '../common/schemas';
import { LICENCE_CATEGORIES, type LicenceCategory, splitCategory } from './categories';
import { categorySchema } from './category-schemas';

export const PAPER_FORMATS = ['standard', 'exam-day', 'oral'] as const;
export type PaperFormat = (typeof PAPER_FORMATS)[number];

export const PAPER_FORMAT_NAMES: Record<PaperFormat, LocalizedText> = {
  standard: { zh: '模拟考试', en: 'Mock exam' },
  'exam-day': { zh: '考场模式', en: 'Exam-day format' },
  oral: { zh: '综合问答', en: 'Comprehensive Q&A' },
};

export const MAX_PAPER_QUESTION_COUNT = 200;

export const paperRuleSchema = z.object({
  /** Always `getPaperRuleId(category, format)`. */
  id: contentIdSchema,
  category: categorySchema,
  format: z.enum(PAPER_FORMATS),
  questionCount: z.int().min(1).max(MAX_PAPER_QUESTION_COUNT),
  durationMin: z.int().min(1).max(300),
  /** A percentage, whatever the number of questions. */
  passScore: z.int().min(1).max(100),
});
export type PaperRule = z.infer<typeof paperRuleSchema>;

export function getPaperRuleId(category: LicenceCategory, format: PaperFormat): string {
  return `${category}-${format}`;
}

const EXAM_DAY_LIMITS = {
  vlos: { questionCount: 100, durationMin: 120, passScore: 70 },
  bvlos: { questionCount: 100, durationMin: 120, passScore: 80 },
  instructor: { questionCount: 40, durationMin: 60, passScore: 80 },
};

export function getDefaultPaperRule(category: LicenceCategory, format: PaperFormat): PaperRule {
  const limits = {
    standard: { questionCount: 100, durationMin: 60, passScore: 90 },
    'exam-day': EXAM_DAY_LIMITS[splitCategory(category).level],
    oral: { questionCount: 10, durationMin: 20, passScore: 70 },
  };
  return { id: getPaperRuleId(category, format), category, format, ...limits[format] };
}

export function listDefaultPaperRules(): PaperRule[] {
  return LICENCE_CATEGORIES.flatMap(category =>
    PAPER_FORMATS.map(format => getDefaultPaperRule(category, format)),
  );
}
