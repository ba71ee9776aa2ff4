import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { PickerField } from '../../../components/form/PickerField';
import type { Option } from '../../../components/options';
import { OptionSheet } from '../../../components/OptionSheet';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import type { BoundFieldProps } from './fieldProps';

export function SelectField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & { options: Option<string | null>[] },
) {
  const { control, name, options, ...fieldProps } = props;
  const t = useStrings(editorFieldStrings);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find(option => option.value === field.value)?.label}
        error={fieldState.error && t('chooseOne')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
