import * as z from 'zod';
import {
  contentIdSchema,
  createIssueOptions,
  createOptionalTextSchema,
  createTextSchema,
  createUniqueListSchema,
  dateSchema,
} from '../common/schemas';
import {
  aliasesSchema,
  mediaUrlSchema,
  optionalPriceSchema,
  typedNumberSchema,
} from './input-fields';
import { getReleaseStartDate } from './release';
import { SCENARIOS } from './scenarios';
import { SPEC_DICTIONARY, SPEC_KEYS, type SpecValues } from './spec-dictionary';

const MODEL_NAME_MAX_LENGTH = 60;
export const MODEL_DESCRIPTION_MAX_LENGTH = 300;
export const SPEC_NOTE_MAX_LENGTH = 500;
export const MAX_MODEL_IMAGES = 9;
const SPEC_TEXT_MAX_LENGTH = 60;
const MAX_SPEC_NUMBER = 100_000_000;

const SPEC_VALUE_SCHEMAS = {
  number: typedNumberSchema.pipe(z.number().positive().max(MAX_SPEC_NUMBER).nullable()).optional(),
  text: createTextSchema(0, SPEC_TEXT_MAX_LENGTH).optional(),
};

/** Values by dictionary key. A blank value is omitted. */
const specValuesSchema = z
  .strictObject(
    Object.fromEntries(
      SPEC_KEYS.map(key => [key, SPEC_VALUE_SCHEMAS[SPEC_DICTIONARY[key].valueType]]),
    ),
  )
  .transform((values): SpecValues =>
    Object.fromEntries(Object.entries(values).filter(([, value]) => value)),
  );

const releaseDateSchema = z
  .string()
  .max(20)
  .nullable()
  .transform(text => text?.normalize('NFKC').trim() || null)
  .refine(
    date => date === null || dateSchema.safeParse(getReleaseStartDate(date)).success,
    createIssueOptions({
      zh: '请按 2025、2025-09 或 2025-09-17 的格式填写',
      en: 'Use 2025, 2025-09 or 2025-09-17',
    }),
  );

const translatedFields = {
  description: createOptionalTextSchema(MODEL_DESCRIPTION_MAX_LENGTH),
  specNote: createOptionalTextSchema(SPEC_NOTE_MAX_LENGTH),
};

export const modelInputSchema = z
  .object({
    brandId: contentIdSchema,
    name: createTextSchema(1, MODEL_NAME_MAX_LENGTH),
    aliases: aliasesSchema,
    ...translatedFields,
    scenarios: createUniqueListSchema(z.enum(SCENARIOS), SCENARIOS.length).min(1),
    releaseDate: releaseDateSchema.default(null),
    figuresAsOf: dateSchema,
    retailPriceCny: optionalPriceSchema,
    /** An omitted end of the range equals the retail price. */
    priceMinCny: optionalPriceSchema,
    priceMaxCny: optionalPriceSchema,
    isPriceApproximate: z.boolean().default(false),
    images: z.array(mediaUrlSchema).min(1).max(MAX_MODEL_IMAGES),
    specs: specValuesSchema.prefault({}),
    en: z
      .object({ name: createOptionalTextSchema(MODEL_NAME_MAX_LENGTH), ...translatedFields })
      .prefault({}),
  })
  .refine(
    model => model.retailPriceCny !== null || (model.priceMinCny ?? model.priceMaxCny) === null,
    createIssueOptions({ zh: '填写价格区间前请先填写零售价', en: 'A range needs a retail price' }, [
      'retailPriceCny',
    ]),
  )
  .refine(
    model => (model.priceMinCny ?? 0) <= (model.retailPriceCny ?? Infinity),
    createIssueOptions({ zh: '不能高于零售价', en: 'Must not be above the retail price' }, [
      'priceMinCny',
    ]),
  )
  .refine(
    model => (model.priceMaxCny ?? Infinity) >= (model.retailPriceCny ?? 0),
    createIssueOptions({ zh: '不能低于零售价', en: 'Must not be below the retail price' }, [
      'priceMaxCny',
    ]),
  )
  .transform(model => ({
    ...model,
    priceMinCny: model.priceMinCny ?? model.retailPriceCny,
    priceMaxCny: model.priceMaxCny ?? model.retailPriceCny,
  }));
export type ModelInput = z.output<typeof modelInputSchema>;
