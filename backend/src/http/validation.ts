import { createValidationRefusal } from '@hoverbook/core/common/issue-text';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { type PipeTransform, StandardSchemaValidationPipe } from '@nestjs/common';
import type * as z from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

function hasUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return UNSTORABLE_CHARACTER_PATTERN.test(value);
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(
    ([key, child]) => hasUnstorableText(key) || hasUnstorableText(child),
  );
}

const storableTextPipe: PipeTransform = {
  transform(value: unknown, { type }) {
    if (type === 'custom' || !hasUnstorableText(value)) return value;
    throw commonRefusals.invalidInput({
      zh: '文字中含有 NUL 或不完整的 Unicode 字符',
      en: 'The text contains a NUL or an incomplete Unicode character',
    });
  },
};

/** The schema runs first, so the text check only visits values of bounded depth. */
export function createValidationPipes(): PipeTransform[] {
  const schemaPipe = new StandardSchemaValidationPipe({
    exceptionFactory: issues => createValidationRefusal(issues as z.core.$ZodIssue[]),
  });
  return [schemaPipe, storableTextPipe];
}
