import dayjs from 'dayjs';
import { DateField, type DateFieldProps } from './DateField';

interface CalendarDateFieldProps extends Omit<DateFieldProps, 'mode' | 'value' | 'onChange'> {
  value: string | null;
  onChange(value: string): void;
}

/** A field for a YYYY-MM-DD date, which has no time or time zone. */
export function CalendarDateField({ value, onChange, ...fieldProps }: CalendarDateFieldProps) {
  return (
    <DateField
      {...fieldProps}
      mode="date"
      value={value ? dayjs(value).toDate() : null}
      onChange={date => onChange(dayjs(date).format('YYYY-MM-DD'))}
    />
  );
}
