import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types';
import { getPickerDates, toCalendarDate } from './pickerDates';

/** Android's dialog names the months in the system's language. */
export function AndroidDatePicker(props: DatePickerProps) {
  const confirmDate = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      mode: 'date',
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(toCalendarDate(date)),
      onDismiss: () => cancelPicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
