import { StyleSheet } from 'react-native';

import type { ScoredLevel } from '@/src/components/ear-training/useScoredLevels';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { earTrainingStrings } from '@/src/strings/earTraining';
import { radius } from '@/src/theme/tokens';

type Props = { level: ScoredLevel; order: number; onPress: () => void };

export function LevelRow({ level, order, onPress }: Props) {
  const { correctCount, attemptCount, isPassed } = level;
  const hasScore = attemptCount > 0;
  const marker = (
    <Card background={isPassed ? 'primary' : 'primaryContainer'} style={styles.marker}>
      {isPassed ? (
        <Icon name="check" color="onFill" />
      ) : (
        <AppText variant="subheading" color="onPrimaryContainer" allowFontScaling={false}>
          {order}
        </AppText>
      )}
    </Card>
  );
  const score = (
    <AppText variant="bodyStrong" color={isPassed ? 'onPrimaryContainer' : 'textMuted'}>
      {earTrainingStrings.score(correctCount, attemptCount)}
    </AppText>
  );

  return (
    <ListRow
      title={level.titleVi}
      description={level.descriptionVi}
      accessibilityHint={
        hasScore ? earTrainingStrings.scoreHint(correctCount, attemptCount) : undefined
      }
      leading={marker}
      trailing={hasScore ? score : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radius.full,
  },
});
