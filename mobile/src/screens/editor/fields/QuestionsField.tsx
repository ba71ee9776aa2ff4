import { localizeResource } from '@hoverbook/core/common/language';
import { CHAPTER_NAMES } from '@hoverbook/core/exam/chapters';
import { searchQuestions } from '@hoverbook/core/exam/question-search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/form/PickerField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListGroup } from '../../../components/ListRow';
import { toggleValue } from '../../../components/options';
import { Text } from '../../../components/Text';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';
import { CheckRow } from './CheckRow';
import type { BoundFieldProps } from './fieldProps';
import { SearchSheet } from './SearchSheet';

export function QuestionsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundFieldProps<Values, Output>) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const bank = useBank();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const questionIds: string[] = field.value;
  const toggleQuestion = (id: string) => field.onChange(toggleValue(questionIds, id));
  const closeSheet = () => setIsOpen(false);

  function getStem(id: string): string {
    const question = bank.findItem('question', id);
    return question ? localizeResource(question, language).stem : t('unpublishedQuestion');
  }

  return (
    <Column gap="xs">
      <PickerField
        label={label}
        valueText={t('questionCount', { count: questionIds.length })}
        error={
          fieldState.error?.type === 'too_small' ? t('chooseAtLeastOne') : fieldState.error?.message
        }
        onPress={() => setIsOpen(true)}
      />
      {questionIds.map(id => (
        <Row key={id}>
          <Text variant="footnote" color="secondary" numberOfLines={2} flex>
            {getStem(id)}
          </Text>
          <IconButton
            icon={X}
            color="hint"
            label={t('removeNamed', { name: getStem(id) })}
            onPress={() => toggleQuestion(id)}
          />
        </Row>
      ))}
      {isOpen && (
        <SearchSheet
          title={label}
          placeholder={t('searchQuestions')}
          searchItems={searchText => searchQuestions(bank.questions, searchText)}
          renderItem={({ id, chapter }) => (
            <ListGroup>
              <CheckRow
                title={getStem(id)}
                subtitle={CHAPTER_NAMES[chapter][language]}
                isChecked={questionIds.includes(id)}
                onPress={() => toggleQuestion(id)}
              />
            </ListGroup>
          )}
          footer={
            <Button
              label={t('doneWithCount', { count: questionIds.length })}
              flex={1}
              onPress={closeSheet}
            />
          }
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
