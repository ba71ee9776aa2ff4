import dayjs from 'dayjs';
import { useRef } from 'react';
import { Button } from '../../../mobile/src/components/Button';
import { Sheet } from '../../../mobile/src/components/Sheet';
import type { DatePickerProps } from '../../../mobile/src/device/Device';
import { commonStrings } from '../../../mobile/src/i18n/commonStrings';
import { useStrings } from '../../../mobile/src/i18n/strings';
import { useTheme } from '../../../mobile/src/theme/ThemeContext';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function BrowserDatePicker(props: DatePickerProps) {
  const t = useStrings(commonStrings);
  const { isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, format } = INPUTS[props.mode];
  const formatValue = (date: Date | undefined) => date && dayjs(date).format(format);

  function confirmValue() {
    const input = inputRef.current;
    if (input?.reportValidity()) props.onConfirm(dayjs(input.value).toDate());
  }

  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t('done')} flex={1} onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        required
        type={type}
        aria-label={props.title}
        defaultValue={formatValue(props.initialValue)}
        min={formatValue(props.minimumDate)}
        max={formatValue(props.maximumDate)}
        style={{
          padding: 14,
          fontSize: 17,
          border: '1px solid',
          borderRadius: 12,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Sheet>
  );
}
