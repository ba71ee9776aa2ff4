import * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { localizedTextSchema } from '../common/schemas';

const MAX_NAMED_DEPENDENTS = 5;

const DEPENDENT_KINDS = [
  'models',
  'places',
  'articles',
  'questions',
  'predicted-papers',
  'rule-changes',
  'reviews',
  'price-reports',
  'favourites',
  'post-tags',
  'owned-models',
] as const;
export type DependentKind = (typeof DEPENDENT_KINDS)[number];

export const DEPENDENT_NAMES: Record<DependentKind, LocalizedText> = {
  models: { zh: '机型', en: 'Models' },
  places: { zh: '网点', en: 'Places' },
  articles: { zh: '文章', en: 'Articles' },
  questions: { zh: '题目', en: 'Questions' },
  'predicted-papers': { zh: '将少一题的预测卷', en: 'Predicted papers that lose a question' },
  'rule-changes': { zh: '新旧规定对照中的链接', en: 'Links from rule changes' },
  reviews: { zh: '用户口碑', en: 'Reviews' },
  'price-reports': { zh: '成交价记录', en: 'Price reports' },
  favourites: { zh: '用户收藏', en: 'Favourites' },
  'post-tags': { zh: '动态中的机型标签', en: 'Tags on posts' },
  'owned-models': { zh: '个人资料中的机型', en: 'Entries in members’ profiles' },
};

/** An editor must move or delete these first. The other kinds are removed with the record. */
const BLOCKING_KINDS: DependentKind[] = ['models', 'places', 'articles', 'questions'];

/** The rows of one kind that refer to a record. */
export const dependentGroupSchema = z.object({
  kind: z.enum(DEPENDENT_KINDS),
  count: z.int(),
  /** At most MAX_NAMED_DEPENDENTS. Empty for rows that have no title. */
  titles: z.array(localizedTextSchema),
});
export type DependentGroup = z.infer<typeof dependentGroupSchema>;

export function createDependentGroup(kind: DependentKind, titles: LocalizedText[]): DependentGroup {
  return { kind, count: titles.length, titles: titles.slice(0, MAX_NAMED_DEPENDENTS) };
}

export function selectBlockingGroups(groups: DependentGroup[]): DependentGroup[] {
  return groups.filter(({ kind, count }) => count > 0 && BLOCKING_KINDS.includes(kind));
}
