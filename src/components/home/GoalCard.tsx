import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import type { LocalDate } from '@/src/domain/localDate';
import { getDailyGoalXp } from '@/src/domain/xp';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectDayXp, selectSettings } from '@/src/store/selectors';
import { homeStrings } from '@/src/strings/home';
import { spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { today: LocalDate };

function getGoalMessage(xp: number, goalXp: number): string {
  if (xp === 0) return homeStrings.goalNotStarted;
  return xp < goalXp ? homeStrings.goalRemaining(goalXp - xp) : homeStrings.goalReached;
}

export function GoalCard({ today }: Props) {
  const colors = useColors();
  const xp = useAppSelector((state) => selectDayXp(state, today));
  const goalXp = useAppSelector((state) => getDailyGoalXp(selectSettings(state).dailyGoalMin));

  return (
    <Card accessible style={styles.card}>
      <CircularProgress
        size={60}
        width={8}
        rotation={0}
        lineCap="round"
        fill={(100 * xp) / goalXp}
        tintColor={colors.reward}
        backgroundColor={colors.border}
      >
        {() => (
          <Icon name={xp < goalXp ? 'lightning-bolt' : 'check-bold'} size={22} color="reward" />
        )}
      </CircularProgress>
      <View style={styles.texts}>
        <AppText variant="heading">{homeStrings.goalXp(xp, goalXp)}</AppText>
        <AppText variant="caption" color="textMuted">
          {getGoalMessage(xp, goalXp)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
