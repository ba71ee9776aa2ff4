import { typedNumberSchema } from '@hoverbook/core/catalog/input-fields';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import type { BoundFieldProps } from './fieldProps';

/** Text that is not a number is returned as it is, for the form's schema to refuse. */
function parseNumber(text: string): number | string | null {
  const result = typedNumberSchema.safeParse(text);
  return result.success && !Number.isNaN(result.data) ? result.data : text;
}

/** Shows the text as typed, such as `￥４，７８８`, and gives the form its number, or null if blank. */
export function NumberField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & Pick<TextFieldProps, 'placeholder' | 'onChangeText'>,
) {
  const { control, name, onChangeText, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const [text, setText] = useState(String(field.value ?? ''));

  function changeText(nextText: string) {
    setText(nextText);
    field.onChange(parseNumber(nextText));
    onChangeText?.(nextText);
  }

  return (
    <TextField
      {...inputProps}
      ref={field.ref}
      inputMode="decimal"
      value={text}
      onChangeText={changeText}
      error={fieldState.error?.message}
    />
  );
}
