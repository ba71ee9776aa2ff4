import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { Chip } from './Chip';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';

interface OptionChipProps<Value> {
  title: string;
  options: Option<Value>[];
  /** Undefined selects "All". */
  value: Value | undefined;
  allLabel?: string;
  onChange(value: Value | undefined): void;
}

/** A filter chip that opens a sheet of `options`, and shows the selected one. */
export function OptionChip<Value>(props: OptionChipProps<Value>) {
  const { title, options, value, allLabel, onChange } = props;
  const t = useStrings(commonStrings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find(option => option.value === value)?.label ?? title}
        highlighted={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: allLabel ?? t('all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
