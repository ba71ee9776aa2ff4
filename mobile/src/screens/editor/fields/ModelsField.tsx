import { localizeResource } from '@hoverbook/core/common/language';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ModelPickerSheet } from '../../../components/catalog/ModelPickerSheet';
import { PickerField } from '../../../components/form/PickerField';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useModelsByIds } from '../../../store/catalog/useModelsByIds';
import type { BoundFieldProps } from './fieldProps';

export function ModelsField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & { maxCount: number },
) {
  const { control, name, label, maxCount } = props;
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const modelNames = useModelsByIds(field.value).map(
    model => localizeResource(model, language).name,
  );
  return (
    <>
      <PickerField
        label={label}
        valueText={modelNames.join(t('listSeparator'))}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModelPickerSheet
          title={label}
          selectedIds={field.value}
          maxCount={maxCount}
          onChange={ids => field.onChange(ids)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
