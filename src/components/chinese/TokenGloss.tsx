import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import type { Token } from '@/src/domain/course';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useViReading } from '@/src/hooks/useViReading';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { token: Token };

export function TokenGloss({ token }: Props) {
  const colors = useColors();
  const viReading = useViReading(token);
  useAnnouncement(token.meaningVi);

  return (
    <View style={[styles.gloss, { backgroundColor: colors.primaryContainer }]}>
      <AppText variant="captionStrong" color="onPrimaryContainer">
        {viReading ? `${token.pinyin} · ${viReading}` : token.pinyin}
      </AppText>
      <AppText variant="caption">{token.meaningVi}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gloss: {
    alignSelf: 'flex-start',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
});
