import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { commonStrings } from '../../i18n/commonStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useTheme } from '../../theme/ThemeContext';
import type { DatePickerProps } from '../Device';

/** The iOS picker displays the nearest allowed date without reporting it as a change. */
function clampInitialValue({ initialValue, minimumDate, maximumDate }: DatePickerProps): Date {
  if (minimumDate && initialValue < minimumDate) return minimumDate;
  if (maximumDate && initialValue > maximumDate) return maximumDate;
  return initialValue;
}

function IosDatePicker(props: DatePickerProps) {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  const { isDark } = useTheme();
  const [value, setValue] = useState(() => clampInitialValue(props));
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t('done')} flex={1} onPress={() => props.onConfirm(value)} />}
    >
      <Column align="center">
        <DateTimePicker
          display="spinner"
          mode={props.mode}
          value={value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          locale={language}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setValue(date)}
        />
      </Column>
    </Sheet>
  );
}

/** Android has no combined dialog, so "datetime" opens the date dialog, then the time dialog. */
function AndroidDatePicker(props: DatePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const dialogMode = pickedDate ? 'time' : 'date';

  const handleDismiss = useEffectEvent(() => props.onCancel());
  const handleValue = useEffectEvent((date: Date) => {
    if (props.mode === 'datetime' && dialogMode === 'date') setPickedDate(date);
    else props.onConfirm(date);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: pickedDate ?? props.initialValue,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      onValueChange: (_event, date) => handleValue(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(dialogMode);
  }, [dialogMode]);

  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
