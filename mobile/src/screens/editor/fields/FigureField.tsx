import { normalizeText } from '@hoverbook/core/common/text-search';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PickerField } from '../../../components/form/PickerField';
import { StudyFigure } from '../../../components/StudyFigure';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';
import type { BoundFieldProps } from './fieldProps';
import { SearchSheet } from './SearchSheet';

export function FigureField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundFieldProps<Values, Output>) {
  const t = useStrings(editorFieldStrings);
  const bank = useBank();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedFigure = bank.findItem('figure', field.value);

  function searchFigures(searchText: string) {
    const phrase = normalizeText(searchText.trim());
    return bank.figures.filter(figure => normalizeText(figure.svg).includes(phrase));
  }

  function selectFigure(id: string | null) {
    setIsOpen(false);
    field.onChange(id);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={t(field.value ? 'changeFigure' : 'none')}
        onPress={() => setIsOpen(true)}
      />
      {selectedFigure && <StudyFigure svg={selectedFigure.svg} />}
      {isOpen && (
        <SearchSheet
          title={label}
          placeholder={t('searchFigures')}
          searchItems={searchFigures}
          renderItem={figure => (
            <Card onPress={() => selectFigure(figure.id)}>
              <StudyFigure svg={figure.svg} />
            </Card>
          )}
          footer={
            <Button
              label={t('removeFigure')}
              variant="secondary"
              flex={1}
              onPress={() => selectFigure(null)}
            />
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
