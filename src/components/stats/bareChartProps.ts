import type { BarChartPropsType } from 'react-native-gifted-charts';

/** Reduces a `BarChart` to its bars: no axes, rules, scrolling or touch handling. */
export const BARE_CHART_PROPS = {
  hideAxesAndRules: true,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  initialSpacing: 0,
  endSpacing: 0,
  disableScroll: true,
  disablePress: true,
} satisfies BarChartPropsType;
