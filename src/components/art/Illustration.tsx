import { StyleSheet, View } from 'react-native';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { radius } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { name: ArtName };

/** Line art on a tinted disc. */
export function Illustration({ name }: Props) {
  const colors = useColors();
  const artSize = useIsCompact() ? 68 : 96;
  return (
    <View style={[styles.disc, { padding: artSize / 3, backgroundColor: colors.primaryContainer }]}>
      <LineArt name={name} size={artSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: 'center', borderRadius: radius.full },
});
