import * as z from 'zod';
import { createIssueOptions, createTextSchema } from '../common/schemas';
import { convertToFen, convertToYuan } from './prices';

export const MAX_PRICE_CNY = 100_000_000;
const MAX_ALIASES = 10;
const ALIAS_MAX_LENGTH = 40;

// A comma is accepted only as a thousands separator: "47,88" is ambiguous.
const DECIMAL_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;

function parseTypedNumber(text: string): number | null {
  const decimal = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace('。', '.')
    .replace(/^¥|元$/g, '');
  if (decimal === '') return null;
  return DECIMAL_PATTERN.test(decimal) ? Number(decimal.replaceAll(',', '')) : NaN;
}

/** A number, or text such as `￥４，７８８`. Blank text gives null, and other text NaN. */
export const typedNumberSchema = z
  .union([z.number(), z.string().max(40), z.null()])
  .transform(value => (typeof value === 'string' ? parseTypedNumber(value) : value));

const yuanSchema = z
  .number()
  .positive()
  .max(MAX_PRICE_CNY)
  .refine(
    yuan => convertToYuan(convertToFen(yuan)) === yuan,
    createIssueOptions({ zh: '最多两位小数', en: 'Use at most two decimal places' }),
  );

export const priceSchema = typedNumberSchema.pipe(yuanSchema);
export const optionalPriceSchema = typedNumberSchema.pipe(yuanSchema.nullable()).default(null);

export const mediaUrlSchema = z
  .string()
  .max(200)
  .regex(/^\/media(\/[\w-]+)+\.webp$/);

/** Other spellings that a search should find. */
export const aliasesSchema = z
  .array(createTextSchema(1, ALIAS_MAX_LENGTH))
  .max(MAX_ALIASES)
  .default([]);
