import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextField } from '../../../components/form/TextField';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import type { BoundFieldProps } from './fieldProps';

const SEPARATOR_PATTERN = /[,，、;；]/;

export function AliasesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundFieldProps<Values, Output>) {
  const t = useStrings(editorFieldStrings);
  const { field, fieldState } = useController({ control, name });
  const [text, setText] = useState<string>(field.value.join(', '));
  // The error is the list's own, or a sparse array with the errors of its items.
  const [firstError] = [fieldState.error].flat();

  function changeText(nextText: string) {
    setText(nextText);
    field.onChange(nextText.split(SEPARATOR_PATTERN).filter(alias => alias.trim() !== ''));
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      hint={t('aliasesHint')}
      autoCapitalize="none"
      value={text}
      onChangeText={changeText}
      error={firstError?.message}
    />
  );
}
