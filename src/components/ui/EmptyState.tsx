import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/src/components/art/Illustration';
import type { ArtName } from '@/src/components/art/artPaths';
import { AppText } from '@/src/components/ui/AppText';
import { spacing } from '@/src/theme/tokens';

type Props = { art: ArtName; title: string; message: string; children?: ReactNode };

/** Art, a title and one sentence, centred in the free space of a `ScreenBody`. */
export function EmptyState({ art, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <Illustration name={art} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
