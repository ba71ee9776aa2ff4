import { INPUT_SCHEMAS, type RecordInputs } from '@hoverbook/core/editor/records';
import { AIRCRAFT_TYPES, LICENCE_LEVELS } from '@hoverbook/core/exam/categories';
import type { GuideAnimation } from '@hoverbook/core/exam/guide';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { BLANK_TEXT } from '../fields/TranslatedField';

export type GuideInput = RecordInputs['guides'];
type Scope = Pick<GuideInput, 'aircraft' | 'levels'>;

/** A form field cannot hold undefined, so absent values are null and absent scopes are full lists. */
export interface GuideValues extends Omit<GuideInput, 'figureId' | 'animation'> {
  figureId: string | null;
  animation: GuideAnimation | null;
}

export function expandScope<Entry extends object>(entry: Entry): Entry & Scope {
  return { aircraft: [...AIRCRAFT_TYPES], levels: [...LICENCE_LEVELS], ...entry };
}

function collapseScope<Entry extends Scope>({ aircraft, levels, ...fields }: Entry) {
  return {
    ...fields,
    ...(aircraft?.length !== AIRCRAFT_TYPES.length && { aircraft }),
    ...(levels?.length !== LICENCE_LEVELS.length && { levels }),
  };
}

export const createChecklistEntry = () => expandScope({ id: createUuid(), text: BLANK_TEXT });

export function createBlankGuide(order: number): GuideInput {
  return {
    order,
    title: BLANK_TEXT,
    summary: BLANK_TEXT,
    source: BLANK_TEXT,
    tolerances: [],
    steps: [],
    failures: [],
    checklist: [createChecklistEntry()],
  };
}

export function createGuideValues(input: GuideInput): GuideValues {
  return {
    ...expandScope(input),
    figureId: input.figureId ?? null,
    animation: input.animation ?? null,
    tolerances: input.tolerances.map(expandScope),
    steps: input.steps.map(expandScope),
    failures: input.failures.map(expandScope),
    checklist: input.checklist.map(expandScope),
  };
}

function convertToInput({ figureId, animation, ...values }: GuideValues): GuideInput {
  return {
    ...collapseScope(values),
    ...(figureId && { figureId }),
    ...(animation && { animation }),
    tolerances: values.tolerances.map(collapseScope),
    steps: values.steps.map(collapseScope),
    failures: values.failures.map(collapseScope),
    checklist: values.checklist.map(collapseScope),
  };
}

export const guideFormSchema = z.preprocess(convertToInput, INPUT_SCHEMAS.guides);
