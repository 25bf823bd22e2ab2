import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import {
  Button,
  Modal,
  PlatformColor,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import type { DatePickerProps } from '../types';
import { getPickerDates, toCalendarDate } from './pickerDates';

/** iOS has no date dialog, so the system's wheel sits in a bottom panel. */
export function IosDatePicker(props: DatePickerProps) {
  const pickerDates = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(pickerDates.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <Pressable
        accessible={false}
        style={styles.backdrop}
        onPress={props.onCancel}
      />
      <View style={styles.panel} onAccessibilityEscape={props.onCancel}>
        <View style={styles.toolbar}>
          <Button title={props.cancelLabel} onPress={props.onCancel} />
          <Button
            title={props.confirmLabel}
            onPress={() => props.onConfirm(toCalendarDate(selectedDate))}
          />
        </View>
        <DateTimePicker
          {...pickerDates}
          value={selectedDate}
          mode="date"
          display="spinner"
          locale={props.language}
          style={styles.wheel}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    backgroundColor: PlatformColor('darkText'),
    opacity: 0.4,
  },
  panel: {
    paddingBottom: 32,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 12,
  },
  wheel: { alignSelf: 'center' },
});
