import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { BARE_CHART_PROPS } from '@/src/components/stats/bareChartProps';
import { useLayoutWidth } from '@/src/components/stats/useLayoutWidth';
import { AppText } from '@/src/components/ui/AppText';
import type { LocalDate } from '@/src/domain/localDate';
import type { XpDay } from '@/src/domain/records';
import { statsStrings } from '@/src/strings/stats';
import { useColors } from '@/src/theme/useColors';

type Props = { days: XpDay[]; today: LocalDate; goalXp: number };

const BAR_WIDTH = 26;
const BAR_RADIUS = 8;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 80;
const OTHER_DAY_OPACITY = 0.3;
const VALUE_LABEL_HEIGHT = 24;
const MAX_VALUE_FONT_SCALE = 1.3;

export function WeekXpChart({ days, today, goalXp }: Props) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const columnWidth = width / days.length;
  const barSpacing = columnWidth - BAR_WIDTH;
  const maxXp = Math.max(...days.map(({ xp }) => xp));

  const bars = days.map(({ date, xp }): barDataItem => ({
    value: xp,
    barStyle: { opacity: date === today ? 1 : OTHER_DAY_OPACITY },
    topLabelComponent: () =>
      xp > 0 && (
        <AppText
          variant={date === today ? 'smallStrong' : 'small'}
          color={date === today ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        >
          {xp}
        </AppText>
      ),
  }));
  const description = days
    .filter(({ date }) => date <= today)
    .map(({ xp }, index) => statsStrings.dayXp(statsStrings.weekdays[index], xp))
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout}>
      <View aria-hidden style={[styles.chart, { marginLeft: barSpacing / 2 }]}>
        {width > 0 && (
          <BarChart
            {...BARE_CHART_PROPS}
            data={bars}
            frontColor={colors.accent}
            maxValue={Math.max(goalXp, maxXp)}
            width={width}
            height={MAX_BAR_HEIGHT}
            minHeight={MIN_BAR_HEIGHT}
            yAxisExtraHeight={VALUE_LABEL_HEIGHT}
            barWidth={BAR_WIDTH}
            barBorderRadius={BAR_RADIUS}
            spacing={barSpacing}
            topLabelContainerStyle={{ width: columnWidth, left: -barSpacing / 2, paddingBottom: 2 }}
          />
        )}
      </View>
      {maxXp === 0 && (
        <View style={[StyleSheet.absoluteFill, styles.emptyMessage]}>
          <AppText variant="caption" color="textMuted" isCentered>
            {statsStrings.emptyWeek}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  emptyMessage: { justifyContent: 'center' },
});
