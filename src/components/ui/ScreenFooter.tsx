import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

type Props = { children: ReactNode };

/** Holds a screen's primary action above the home bar. */
export function ScreenFooter({ children }: Props) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom + spacing.sm, spacing.lg);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
