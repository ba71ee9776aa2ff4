import { createContext, use } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import type { BoundFieldProps } from './fieldProps';

export const BLANK_TEXT = { zh: '', en: '' };

/** One line of text that wraps instead of scrolling out of view. */
const WRAPPING_LINE_PROPS = {
  multiline: true,
  compact: true,
  submitBehavior: 'blurAndSubmit',
} as const;

/** Whether the editor has turned on the English fields. */
export const ShowsEnglishContext = createContext(false);

type TextProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Pick<TextFieldProps, 'multiline' | 'characterLimit'>;

/** A Chinese text at `name` and its translation at `englishName`. */
export function TranslatedField<Values extends FieldValues, Output>(
  props: TextProps<Values, Output> & { englishName: FieldPath<Values> },
) {
  const { control, name, englishName, label, hint, multiline, characterLimit } = props;
  const t = useStrings(editorFieldStrings);
  const showsEnglish = use(ShowsEnglishContext);
  const chinese = useController({ control, name });
  const english = useController({ control, name: englishName });
  const mayBeOutdated = chinese.fieldState.isDirty && Boolean(english.field.value);
  const isEnglishVisible =
    showsEnglish || mayBeOutdated || english.fieldState.isDirty || english.fieldState.invalid;

  const getInputProps = ({ field, fieldState }: typeof chinese) => ({
    ...(multiline ? { multiline } : WRAPPING_LINE_PROPS),
    characterLimit,
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    error: fieldState.error?.message,
  });

  return (
    <>
      <TextField {...getInputProps(chinese)} label={label} hint={hint} />
      {isEnglishVisible && (
        <TextField {...getInputProps(english)} label={t('inEnglish', { label })} />
      )}
    </>
  );
}

/** A `{zh, en}` pair at `name`. */
export function LocalizedField<Values extends FieldValues, Output>(
  props: TextProps<Values, Output>,
) {
  const getPath = (language: string) => `${props.name}.${language}` as FieldPath<Values>;
  return <TranslatedField {...props} name={getPath('zh')} englishName={getPath('en')} />;
}
