import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/src/theme/colors';
import { useColors } from '@/src/theme/useColors';

type Props = { background?: ColorName; children: ReactNode };

/** The root of a screen. It holds a header, a `ScreenBody` or a list, and a `ScreenFooter`. */
export function Screen({ background = 'background', children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background], paddingTop: insets.top }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
