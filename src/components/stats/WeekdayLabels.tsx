import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { statsStrings } from '@/src/strings/stats';

/** The labels of seven equal columns, Monday to Sunday. */
export function WeekdayLabels() {
  return (
    <View aria-hidden style={styles.row}>
      {statsStrings.shortWeekdays.map((weekday) => (
        <AppText key={weekday} variant="small" color="textMuted" isCentered style={styles.label}>
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1 },
});
