import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

/** Returns the margins and gap of a screen's scrolling content. */
export function useScreenContentStyle(hasBottomInset: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: hasBottomInset ? insets.bottom + spacing.xl : spacing.md,
  };
}
