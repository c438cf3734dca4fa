import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { FocusedStoreProvider } from '@/src/navigation/FocusedStoreProvider';

type Props = { children: ReactNode };

/** Wraps each stack screen. A double tap that opens or uncovers the screen presses nothing on it. */
export function StackScreenLayout({ children }: Props) {
  const isFocused = useIsFocused();
  return (
    <DoubleTapGuard resetKey={String(isFocused)} style={styles.screen}>
      <FocusedStoreProvider>{children}</FocusedStoreProvider>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
