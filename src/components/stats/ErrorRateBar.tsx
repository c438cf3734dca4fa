import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { BARE_CHART_PROPS } from '@/src/components/stats/bareChartProps';
import { useLayoutWidth } from '@/src/components/stats/useLayoutWidth';
import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

type Props = { errorRate: number; color: ColorName };

const BAR_THICKNESS = 12;
const BAR_RADIUS = BAR_THICKNESS / 2;

/** A horizontal `BarChart` offsets its origin by this much for axis labels, even hidden ones. */
const AXIS_OFFSET = { x: 65, y: 27 };

/** One chart per row, so that the bar stays beside its label at any font scale. */
export function ErrorRateBar({ errorRate, color }: Props) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();

  return (
    <View
      aria-hidden
      testID="error-rate-bar"
      onLayout={onLayout}
      style={[styles.container, { backgroundColor: colors.border }]}
    >
      {width > 0 && (
        <BarChart
          {...BARE_CHART_PROPS}
          horizontal
          yAxisAtTop
          data={[{ value: errorRate * 100, frontColor: colors[color] }]}
          maxValue={100}
          width={width}
          height={BAR_THICKNESS}
          barWidth={BAR_THICKNESS}
          barBorderRadius={BAR_RADIUS}
          spacing={0}
          yAxisExtraHeight={0}
          shiftX={-AXIS_OFFSET.x}
          shiftY={-AXIS_OFFSET.y}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    height: BAR_THICKNESS,
    borderRadius: BAR_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
