import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Card } from '@/src/domain/records';
import { getNextIntervalDays, type Grade, GRADES } from '@/src/domain/scheduler';
import { useServices } from '@/src/hooks/useServices';
import { reviewStrings } from '@/src/strings/review';
import { radius, spacing } from '@/src/theme/tokens';
import { TrackContext, useColors } from '@/src/theme/useColors';

type Props = { card: Card; onGrade: (grade: Grade) => void };

export const GRADE_BUTTON_HEIGHT = 64;

/** "Easy" is blue in every track: green and orange are too close to the other grades' colours. */
const BLUE_TRACK_ID = 'cnc';

const GRADE_COLORS = {
  again: { background: 'errorContainer', foreground: 'onErrorContainer' },
  hard: { background: 'rewardContainer', foreground: 'onRewardContainer' },
  good: { background: 'successContainer', foreground: 'onSuccessContainer' },
  easy: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
} as const;

function GradeButton({ card, grade, onGrade }: Props & { grade: Grade }) {
  const colors = useColors();
  const { haptics } = useServices();
  const { background, foreground } = GRADE_COLORS[grade];
  const title = reviewStrings.grades[grade];
  const interval = reviewStrings.interval(getNextIntervalDays(card, grade));

  return (
    <PressableScale
      aria-label={reviewStrings.gradeLabel(title, interval)}
      onPress={() => {
        haptics.play('selection');
        onGrade(grade);
      }}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <AppText variant="subheading" color={foreground}>
        {title}
      </AppText>
      <AppText variant="small" color={foreground} isCentered>
        {interval}
      </AppText>
    </PressableScale>
  );
}

/** The four grades, each with the interval that it would give `card`. */
export function GradeButtons(props: Props) {
  return (
    <TrackContext value={BLUE_TRACK_ID}>
      <View style={styles.row}>
        {GRADES.map((grade) => (
          <GradeButton key={grade} grade={grade} {...props} />
        ))}
      </View>
    </TrackContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: GRADE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
});
