import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** Whether the screen is narrow for its text: a small phone, or a large font scale. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
