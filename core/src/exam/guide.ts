import * as z from 'zod';
import { contentIdSchema, createLocalizedTextSchema } from '../common/schemas';
import { AIRCRAFT_TYPES, LICENCE_LEVELS, splitCategory, type LicenceCategory } from './categories';
import { sortByOrder } from './sort-by-order';

export const GUIDE_ANIMATIONS = ['yaw', 'figure-eight'] as const;
export type GuideAnimation = (typeof GUIDE_ANIMATIONS)[number];

const MAX_TEXT_LENGTH = 1000;
const MAX_ENTRY_COUNT = 60;

const textSchema = createLocalizedTextSchema(MAX_TEXT_LENGTH);

/** The licence categories that a guide, or one entry of it, serves. An absent list means all. */
const scopeSchema = z.object({
  aircraft: z.array(z.enum(AIRCRAFT_TYPES)).min(1).max(AIRCRAFT_TYPES.length).optional(),
  levels: z.array(z.enum(LICENCE_LEVELS)).min(1).max(LICENCE_LEVELS.length).optional(),
});
export type CategoryScope = z.infer<typeof scopeSchema>;

export const guideSchema = scopeSchema.extend({
  id: contentIdSchema,
  order: z.int(),
  title: textSchema,
  summary: textSchema,
  source: textSchema,
  figureId: contentIdSchema.optional(),
  animation: z.enum(GUIDE_ANIMATIONS).optional(),
  tolerances: z
    .array(scopeSchema.extend({ label: textSchema, value: textSchema }))
    .max(MAX_ENTRY_COUNT),
  steps: z.array(scopeSchema.extend({ title: textSchema, body: textSchema })).max(MAX_ENTRY_COUNT),
  failures: z
    .array(scopeSchema.extend({ fault: textSchema, correction: textSchema }))
    .max(MAX_ENTRY_COUNT),
  /** Phones store checked items by `id`, so an id outlives any rewording of its text. */
  checklist: z
    .array(scopeSchema.extend({ id: contentIdSchema, text: textSchema }))
    .min(1)
    .max(MAX_ENTRY_COUNT),
});
export type Guide = z.infer<typeof guideSchema>;

function isInScope(scope: CategoryScope, category: LicenceCategory): boolean {
  const { aircraft, level } = splitCategory(category);
  return (scope.aircraft?.includes(aircraft) ?? true) && (scope.levels?.includes(level) ?? true);
}

/** The guides for `category` in order, each reduced to the entries that apply to it. */
export function getCategoryGuides(guides: readonly Guide[], category: LicenceCategory): Guide[] {
  const isApplicable = (scope: CategoryScope) => isInScope(scope, category);
  return sortByOrder(guides.filter(isApplicable)).map(guide => ({
    ...guide,
    tolerances: guide.tolerances.filter(isApplicable),
    steps: guide.steps.filter(isApplicable),
    failures: guide.failures.filter(isApplicable),
    checklist: guide.checklist.filter(isApplicable),
  }));
}
