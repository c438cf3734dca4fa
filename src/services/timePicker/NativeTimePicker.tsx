import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { setTimeOfDay, toTimeOfDay } from '@/src/domain/timeOfDay';
import type { TimePicker, TimePickerProps } from '@/src/services/timePicker/timePicker';

function toDate(time: string): Date {
  return new Date(setTimeOfDay(Date.now(), time));
}

// The library's Android component would reset the open dialog on every render of its parent.
function AndroidTimeDialog({ time, onChange, onClose }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toDate(time),
      onValueChange(_event, date) {
        onChange(toTimeOfDay(date.getTime()));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

function IosTimeSpinner({ time, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale="vi-VN"
      value={toDate(time)}
      onValueChange={(_event, date) => onChange(toTimeOfDay(date.getTime()))}
      style={styles.spinner}
    />
  );
}

export const NativeTimePicker: TimePicker =
  Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSpinner;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
