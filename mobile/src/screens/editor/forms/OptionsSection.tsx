import { type QuestionFormValues, rearrangeOptions } from '@hoverbook/core/editor/question-form';
import {
  JUDGE_OPTIONS,
  MAX_OPTION_COUNT,
  OPTION_LETTERS,
  type QuestionInput,
} from '@hoverbook/core/exam/question';
import { toggleAnswer } from '@hoverbook/core/exam/selection';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type PropsWithChildren, use } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space, typography } from '../../../theme/tokens';
import { EntryMenu } from '../fields/EntryMenu';
import type { ControlProps } from '../fields/fieldProps';
import { FormSection } from '../fields/FormSection';
import { ShowsEnglishContext } from '../fields/TranslatedField';

const MIN_OPTION_COUNT = 2;

export type QuestionControlProps = ControlProps<QuestionFormValues, QuestionInput>;

function replaceItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

function KeyMark({ control, optionIndex }: QuestionControlProps & { optionIndex: number }) {
  const t = useStrings(editorFieldStrings);
  const styles = useStyles();
  const type = useWatch({ control, name: 'type' });
  const { field: answer } = useController({ control, name: 'answer' });
  const letter = OPTION_LETTERS.charAt(optionIndex);
  const isCorrect = answer.value.includes(optionIndex);
  return (
    <Touchable
      role={type === 'multi' ? 'checkbox' : 'radio'}
      aria-label={t('optionIsCorrect', { letter })}
      aria-checked={isCorrect}
      onPress={() => answer.onChange(toggleAnswer(type, answer.value, optionIndex))}
      style={[styles.mark, type === 'multi' && styles.squareMark, isCorrect && styles.correctMark]}
    >
      {isCorrect ? (
        <Icon icon={Check} color="onAccent" />
      ) : (
        <Text color="secondary" bold>
          {letter}
        </Text>
      )}
    </Touchable>
  );
}

function JudgeOptions({ control }: QuestionControlProps) {
  return JUDGE_OPTIONS[useLanguage()].map((text, optionIndex) => (
    <Row key={text} gap="md">
      <KeyMark control={control} optionIndex={optionIndex} />
      <Text>{text}</Text>
    </Row>
  ));
}

function ChoiceOptions({ control }: QuestionControlProps) {
  const t = useStrings(editorFieldStrings);
  const styles = useStyles();
  const showsEnglish = use(ShowsEnglishContext);
  const { field: options, fieldState: optionsState } = useController({ control, name: 'options' });
  const { field: translations, fieldState: translationsState } = useController({
    control,
    name: 'en.options',
  });
  const { field: answer } = useController({ control, name: 'answer' });
  const { errors } = useFormState({ control });
  const indexes = [...options.value.keys()];
  const firstBlankIndex = options.value.findIndex(text => text.trim() === '');
  const mayBeOutdated = optionsState.isDirty && translations.value.some(Boolean);
  const isEnglishVisible =
    showsEnglish || mayBeOutdated || translationsState.isDirty || translationsState.invalid;

  function applyOrder(sourceIndexes: number[]) {
    const current = {
      options: options.value,
      translations: translations.value,
      answer: answer.value,
    };
    const next = rearrangeOptions(current, sourceIndexes);
    options.onChange(next.options);
    translations.onChange(next.translations);
    answer.onChange(next.answer);
  }

  function swapOptions(index: number, otherIndex: number) {
    applyOrder(replaceItem(replaceItem(indexes, index, otherIndex), otherIndex, index));
  }

  function renderOption(index: number) {
    const label = t('option', { letter: OPTION_LETTERS.charAt(index) });
    return (
      <Row key={index} align="flex-start" style={styles.option}>
        <Column style={styles.besideInput}>
          <KeyMark control={control} optionIndex={index} />
        </Column>
        <Column gap="sm" flex style={styles.inputs}>
          <TextField
            ref={index === firstBlankIndex ? options.ref : undefined}
            label={label}
            multiline
            compact
            value={options.value[index]}
            onChangeText={text => options.onChange(replaceItem(options.value, index, text))}
            error={errors.options?.[index]?.message}
          />
          {isEnglishVisible && (
            <TextField
              label={t('inEnglish', { label })}
              multiline
              compact
              value={translations.value[index]}
              onChangeText={text =>
                translations.onChange(replaceItem(translations.value, index, text))
              }
              error={errors.en?.options?.[index]?.message}
            />
          )}
        </Column>
        <Column style={styles.besideInput}>
          <EntryMenu
            name={label}
            index={index}
            entryCount={indexes.length}
            minEntryCount={MIN_OPTION_COUNT}
            onSwap={otherIndex => swapOptions(index, otherIndex)}
            onRemove={() => applyOrder(indexes.filter(otherIndex => otherIndex !== index))}
          />
        </Column>
      </Row>
    );
  }

  return (
    <>
      {indexes.map(renderOption)}
      {indexes.length < MAX_OPTION_COUNT && (
        <Button
          label={t('addOption')}
          icon={Plus}
          variant="tinted"
          compact
          onPress={() => applyOrder([...indexes, indexes.length])}
        />
      )}
    </>
  );
}

export function OptionsSection({ control, children }: PropsWithChildren<QuestionControlProps>) {
  const t = useStrings(editorFieldStrings);
  const type = useWatch({ control, name: 'type' });
  const answerError = useFormState({ control }).errors.answer?.message;
  return (
    <FormSection title={t('options')}>
      <Text variant="footnote" color={answerError ? 'danger' : 'hint'} aria-live="polite">
        {answerError ?? t('markKeyHint')}
      </Text>
      {type === 'judge' ? <JudgeOptions control={control} /> : <ChoiceOptions control={control} />}
      {children}
    </FormSection>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { marginRight: -space.lg },
  besideInput: {
    marginTop: typography.footnote.lineHeight + space.xs,
    minHeight: size.input,
    justifyContent: 'center',
  },
  inputs: { marginLeft: space.sm },
  mark: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  squareMark: { borderRadius: radius.md },
  correctMark: { borderColor: colors.success, backgroundColor: colors.success },
}));
