import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { DatePickerProps } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { formatDate } from '../../i18n/formatDates';
import { useLanguage } from '../../i18n/strings';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  value: Date | null;
  onChange(value: Date): void;
}

export function DateField(props: DateFieldProps) {
  const { value, onChange, mode, minimumDate, maximumDate, ...fieldProps } = props;
  const device = useDevice();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const format = mode === 'date' ? 'date' : 'dateTime';
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatDate(value, language, format) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <device.DatePicker
          title={fieldProps.label}
          mode={mode}
          initialValue={value ?? new Date(device.getTimeMs())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
