import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { setTimeOfDay, toTimeOfDay } from '@/src/domain/timeOfDay';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/timestamp';
import type { TimePickerProps } from '@/src/services/timePicker/timePicker';
import { spacing } from '@/src/theme/tokens';

const FIELDS = [
  { name: 'giờ', stepMs: HOUR_MS },
  { name: 'phút', stepMs: 5 * MINUTE_MS },
];

function addToTime(time: string, durationMs: number): string {
  return toTimeOfDay(setTimeOfDay(Date.now(), time) + durationMs);
}

/** Stands in for the native time picker in the browser preview and in tests. */
export function StepperTimePicker({ time, onChange }: TimePickerProps) {
  return (
    <Card style={styles.card}>
      {FIELDS.map(({ name, stepMs }, index) => (
        <View key={name} style={styles.field}>
          <IconButton
            icon="chevron-up"
            label={`Tăng ${name}`}
            onPress={() => onChange(addToTime(time, stepMs))}
          />
          <AppText variant="heading">{`${time.split(':')[index]} ${name}`}</AppText>
          <IconButton
            icon="chevron-down"
            label={`Giảm ${name}`}
            onPress={() => onChange(addToTime(time, -stepMs))}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxxl, paddingVertical: 0 },
  field: { alignItems: 'center' },
});
