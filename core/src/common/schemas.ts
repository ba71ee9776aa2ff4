import * as z from 'zod';
import { countCharacters } from './characters';
import type { LocalizedText } from './language';

/** Options for `refine`, or fields for `addIssue`, that carry a message in both languages. */
export function createIssueOptions(text: LocalizedText, path?: PropertyKey[]) {
  return { params: { text }, ...(path && { path }) };
}

/** Trimmed text whose limits are counted in code points. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (length < minLength) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: minLength });
      } else if (length > maxLength) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength });
      }
    })
    .meta({ minLength, maxLength });
}

export function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(0, maxLength).default('');
}

/** For a field that a transform replaces, since the server checks only parsed values for NUL. */
export const lookupTextSchema = z
  .string()
  .refine(
    text => !text.includes('\0'),
    createIssueOptions({ zh: '文字中含有 NUL 字符', en: 'The text contains a NUL character' }),
  );

export const localizedTextSchema = z.object({ zh: z.string(), en: z.string() });

/** A `{zh, en}` pair with at least one language filled in. */
export function createLocalizedTextSchema(maxLength: number) {
  return z
    .object({ zh: createTextSchema(0, maxLength), en: createTextSchema(0, maxLength) })
    .refine(
      text => text.zh !== '' || text.en !== '',
      createIssueOptions({ zh: '请至少填写一种语言', en: 'Fill in at least one language' }, ['zh']),
    );
}

/** A list of at most `maxCount` strings. Duplicates are dropped and the order is kept. */
export function createUniqueListSchema<Item extends z.ZodType<string>>(
  itemSchema: Item,
  maxCount: number,
) {
  return z
    .array(itemSchema)
    .max(maxCount)
    .overwrite(items => [...new Set(items)]);
}

/** Shipped content has readable ids and editors' rows have UUIDs; this pattern accepts both. */
export const contentIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,99}$/);

const MIN_DATE = '1970';

// PostgreSQL has no year 0, which the ISO formats alone would accept.
const isSupportedDate = (value: string) => value >= MIN_DATE;
const tooEarlyIssue = createIssueOptions({
  zh: `日期不能早于 ${MIN_DATE} 年`,
  en: `Use a date from ${MIN_DATE} on`,
});

export const dateSchema = z.iso.date().refine(isSupportedDate, tooEarlyIssue);
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedDate, tooEarlyIssue);
