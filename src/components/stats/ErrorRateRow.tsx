import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ErrorRateBar } from '@/src/components/stats/ErrorRateBar';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { CategoryErrorRate } from '@/src/domain/attempts';
import { commonStrings } from '@/src/strings/common';
import { drillStrings } from '@/src/strings/drill';
import { statsStrings } from '@/src/strings/stats';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/tokens';

type Props = CategoryErrorRate & { isWeakest: boolean };

/** Column widths at a font scale of 1. They align the bars of all rows. */
const TITLE_WIDTH = 86;
const PERCENT_WIDTH = 40;

function describeErrorRate(errorRate: number | null, isWeakest: boolean): string {
  if (errorRate === null) return statsStrings.notEnoughData;
  const percent = commonStrings.percent(errorRate);
  return isWeakest ? statsStrings.highestErrorRate(percent) : statsStrings.errorRate(percent);
}

export function ErrorRateRow({ category, errorRate, isWeakest }: Props) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const title = drillStrings.categories[category];

  return (
    <PressableScale
      aria-label={`${title}, ${describeErrorRate(errorRate, isWeakest)}`}
      accessibilityHint={statsStrings.startDrill}
      onPress={() => navigation.navigate('CategoryDrill', { category })}
      style={styles.row}
    >
      <AppText variant="caption" style={{ minWidth: TITLE_WIDTH * fontScale }}>
        {title}
      </AppText>
      {errorRate === null ? (
        <AppText variant="caption" color="textMuted" style={styles.message}>
          {statsStrings.notEnoughData}
        </AppText>
      ) : (
        <>
          <ErrorRateBar errorRate={errorRate} color={isWeakest ? 'onErrorContainer' : 'accent'} />
          <AppText
            variant="captionStrong"
            color={isWeakest ? 'onErrorContainer' : 'text'}
            style={[styles.percent, { minWidth: PERCENT_WIDTH * fontScale }]}
          >
            {commonStrings.percent(errorRate)}
          </AppText>
        </>
      )}
      <Icon name="chevron-right" size={20} color="textMuted" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
  percent: { textAlign: 'right' },
});
