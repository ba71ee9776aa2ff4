import type { ModelInput, modelInputSchema } from '@hoverbook/core/catalog/model-input';
import {
  SPEC_DICTIONARY,
  SPEC_GROUP_NAMES,
  SPEC_KEYS,
  type SpecKey,
} from '@hoverbook/core/catalog/spec-dictionary';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ControlProps } from '../fields/fieldProps';
import { NumberField } from '../fields/NumberField';

type ModelControlProps = ControlProps<z.input<typeof modelInputSchema>, ModelInput>;

interface SpecFieldProps extends ModelControlProps {
  specKey: SpecKey;
}

/** Free text, or one of the dictionary's values, which readers see in their own language. */
function TextSpecField({ control, specKey }: SpecFieldProps) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: `specs.${specKey}` });
  const [isOpen, setIsOpen] = useState(false);
  const { label: labels, valueNames = [] } = SPEC_DICTIONARY[specKey];
  const label = labels[language];
  const options = [...valueNames].map(([value, names]) => ({ value, label: names[language] }));
  const value = String(field.value ?? '');
  return (
    <>
      <TextField
        ref={field.ref}
        label={label}
        value={options.find(option => option.value === value)?.label ?? value}
        onChangeText={text =>
          field.onChange(options.find(option => option.label === text)?.value ?? text)
        }
        error={fieldState.error?.message}
        trailing={
          options.length > 0 && (
            <IconButton
              icon={ChevronDown}
              color="accent"
              label={t('knownValues', { label })}
              onPress={() => setIsOpen(true)}
            />
          )
        }
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function SpecField({ control, specKey }: SpecFieldProps) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const { label, unit, valueType } = SPEC_DICTIONARY[specKey];
  if (valueType === 'text') return <TextSpecField control={control} specKey={specKey} />;
  return (
    <NumberField
      control={control}
      name={`specs.${specKey}`}
      label={
        unit ? t('withUnit', { label: label[language], unit: unit[language] }) : label[language]
      }
    />
  );
}

/** The model's specs, and a picker that adds others from the dictionary. A blank one is not saved. */
export function SpecFields({
  control,
  initialKeys,
}: ModelControlProps & { initialKeys: SpecKey[] }) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const [shownKeys, setShownKeys] = useState(initialKeys);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unusedOptions = SPEC_KEYS.filter(key => !shownKeys.includes(key)).map(key => ({
    value: key,
    label: SPEC_DICTIONARY[key].label[language],
    description: SPEC_GROUP_NAMES[SPEC_DICTIONARY[key].group][language],
  }));
  return (
    <>
      {shownKeys.map(key => (
        <SpecField key={key} control={control} specKey={key} />
      ))}
      {unusedOptions.length > 0 && (
        <Button
          label={t('addSpec')}
          icon={Plus}
          variant="tinted"
          compact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <OptionSheet
          title={t('addSpec')}
          options={unusedOptions}
          value={undefined}
          onChange={key => setShownKeys([...shownKeys, key])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
