import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/src/components/ui/Screen';

type Props = { children: ReactNode };

/** A `Screen` that ends above the keyboard, so that its footer stays within reach. */
export function FormScreen({ children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the home bar, which the footer's padding already clears.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
