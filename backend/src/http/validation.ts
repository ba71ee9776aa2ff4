import { createValidationRefusal } from '@hoverbook/core/common/issue-text';
import type { LocalizedText } from '@hoverbook/core/common/language';
import { commonRefusals, Refusal } from '@hoverbook/core/common/refusal';
import {
  type ArgumentMetadata,
  type PipeTransform,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import type * as z from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** The path of the first key or string in `value` that PostgreSQL cannot store. */
function findUnstorablePath(value: unknown): string[] | undefined {
  if (typeof value === 'string') return UNSTORABLE_CHARACTER_PATTERN.test(value) ? [] : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, child] of Object.entries(value)) {
    const childPath = findUnstorablePath(key) ?? findUnstorablePath(child);
    if (childPath) return [key, ...childPath];
  }
  return undefined;
}

function createFieldRefusal(fieldName: string, { zh, en }: LocalizedText): Refusal {
  return commonRefusals.invalidInput({ zh: `${fieldName}: ${zh}`, en: `${fieldName}: ${en}` });
}

const storableTextPipe: PipeTransform = {
  transform(value: unknown, { type }) {
    const path = type === 'custom' ? undefined : findUnstorablePath(value);
    if (!path) return value;
    throw createFieldRefusal(path.join('.'), {
      zh: '文字中含有 NUL 或不完整的 Unicode 字符',
      en: 'The text contains a NUL or an incomplete Unicode character',
    });
  },
};

/** Names a single parameter, such as `@Param('id')`, whose issues have an empty path. */
class SchemaPipe extends StandardSchemaValidationPipe {
  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    try {
      return await super.transform(value, metadata);
    } catch (error) {
      if (error instanceof Refusal && metadata.data)
        throw createFieldRefusal(metadata.data, error.text);
      throw error;
    }
  }
}

/** The schema runs first, so the text check only visits values of bounded depth. */
export function createValidationPipes(): PipeTransform[] {
  const schemaPipe = new SchemaPipe({
    exceptionFactory: issues => createValidationRefusal(issues as z.core.$ZodIssue[]),
  });
  return [schemaPipe, storableTextPipe];
}
