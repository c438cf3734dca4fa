import { StyleSheet, View } from 'react-native';

import { ErrorRateRow } from '@/src/components/stats/ErrorRateRow';
import { StatsCard } from '@/src/components/stats/StatsCard';
import {
  calculateErrorRates,
  ERROR_RATE_WINDOW_DAYS,
  findWeakestCategory,
} from '@/src/domain/attempts';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAttempts } from '@/src/store/selectors';
import { statsStrings } from '@/src/strings/stats';
import { spacing } from '@/src/theme/tokens';

type Props = { nowMs: number };

export function ErrorRateCard({ nowMs }: Props) {
  const errorRates = calculateErrorRates(useAppSelector(selectAttempts), nowMs);
  const weakestCategory = findWeakestCategory(errorRates);

  return (
    <StatsCard
      title={statsStrings.errorRates}
      subtitle={statsStrings.errorRatesHint(ERROR_RATE_WINDOW_DAYS)}
    >
      <View style={styles.rows}>
        {errorRates.map(({ category, errorRate }) => (
          <ErrorRateRow
            key={category}
            category={category}
            errorRate={errorRate}
            isWeakest={category === weakestCategory}
          />
        ))}
      </View>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -spacing.sm },
});
