import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/form/PickerField';
import { ListGroup } from '../../../components/ListRow';
import { type Option, toggleValue } from '../../../components/options';
import { Sheet } from '../../../components/Sheet';
import { commonStrings } from '../../../i18n/commonStrings';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import { CheckRow } from './CheckRow';
import type { BoundFieldProps } from './fieldProps';

interface MultiSelectProps {
  options: Option<string>[];
  /** Replaces the list of the selected options' labels. */
  describeValues?(values: string[]): string;
}

export function MultiSelectField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & MultiSelectProps,
) {
  const { control, name, options, describeValues, ...fieldProps } = props;
  const t = useStrings(editorFieldStrings);
  const tCommon = useStrings(commonStrings);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: string[] = field.value;
  const allValues = options.map(option => option.value);
  const areAllSelected = allValues.every(value => selectedValues.includes(value));
  const selectedLabels = options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => label);
  const labelsText =
    areAllSelected && options.length > 1 ? tCommon('all') : selectedLabels.join(t('listSeparator'));
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={describeValues?.(selectedValues) ?? labelsText}
        error={
          fieldState.error?.type === 'too_small' ? t('chooseAtLeastOne') : fieldState.error?.message
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={fieldProps.label}
          onClose={closeSheet}
          footer={<Button label={tCommon('done')} flex={1} onPress={closeSheet} />}
        >
          <ListGroup>
            <CheckRow
              title={tCommon('all')}
              isChecked={areAllSelected}
              onPress={() => field.onChange(areAllSelected ? [] : allValues)}
            />
          </ListGroup>
          <ListGroup>
            {options.map(({ value, label }) => (
              <CheckRow
                key={value}
                title={label}
                isChecked={selectedValues.includes(value)}
                onPress={() => field.onChange(toggleValue(selectedValues, value))}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
