import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@hoverbook/core/common/issue-text';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useLanguage } from '../../i18n/strings';

/** A form checked by the schema that the server also uses, with errors in the user's language. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const language = useLanguage();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue)[language] }),
  });
}
