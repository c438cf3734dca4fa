import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import type { DailySet } from '@/src/domain/extendedSets';
import { drillStrings } from '@/src/strings/drill';
import { extendedPracticeStrings as strings } from '@/src/strings/extendedPractice';
import { spacing } from '@/src/theme/tokens';

type Props = { sets: DailySet[]; hasLearnedWords: boolean };

export function DailyProgressCard({ sets, hasLearnedWords }: Props) {
  const answeredCount = sumBy(sets, (set) => set.answeredCount);
  const exerciseCount = sumBy(sets, (set) => set.exerciseCount);

  return (
    <HeroCard art="target" label={strings.heroLabel} title={strings.heroTitle}>
      <View style={styles.progress}>
        <AppText variant="caption" color="onFill">
          {hasLearnedWords
            ? strings.answeredToday(answeredCount, exerciseCount)
            : drillStrings.emptyMessage}
        </AppText>
        {hasLearnedWords && (
          <ProgressBar
            ratio={answeredCount / exerciseCount}
            height={8}
            color="onFill"
            background="onFillTranslucent"
          />
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
