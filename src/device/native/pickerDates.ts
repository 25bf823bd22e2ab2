import { formatISO } from 'date-fns/formatISO';
import type { DatePickerProps } from '../types';

/** Local noon stays on the same day across every clock change. */
function toLocalNoon(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Without a value the picker opens on today, or on the nearest allowed day. */
export function getPickerDates(props: DatePickerProps) {
  const { minimumDate, maximumDate } = props;
  let value = props.value ?? toCalendarDate(new Date());
  if (minimumDate && value < minimumDate) {
    value = minimumDate;
  }
  if (maximumDate && value > maximumDate) {
    value = maximumDate;
  }
  return {
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}
