import dayjs from 'dayjs';
import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import type { LocalDate } from '@/src/domain/localDate';
import { statsStrings } from '@/src/strings/stats';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { date: LocalDate; isActive: boolean; isToday: boolean };

export function CalendarDay({ date, isActive, isToday }: Props) {
  const colors = useColors();
  const day = dayjs(date);
  const labelParts = [
    day.format(statsStrings.dayFormat),
    isToday && statsStrings.today,
    isActive && statsStrings.activeDay,
  ];

  return (
    <View
      accessible
      aria-label={compact(labelParts).join(', ')}
      style={[
        styles.day,
        {
          backgroundColor: isActive ? colors.rewardContainer : colors.surface,
          borderColor: isToday ? colors.streak : colors.transparent,
        },
      ]}
    >
      <AppText
        variant={isActive ? 'captionStrong' : 'caption'}
        color={isActive ? 'onRewardContainer' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {day.date()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    aspectRatio: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
