import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { ArtName } from '@/src/components/art/artPaths';
import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { LightStatusBar } from '@/src/components/ui/LightStatusBar';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { durationMs, radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  art: ArtName;
  title: string;
  subtitle: string;
  actions: ReactNode;
  children: ReactNode;
};

/** The full-colour screen that ends a lesson, drill or review round. */
export function SummaryLayout({ art, title, subtitle, actions, children }: Props) {
  const sheetStyle = { backgroundColor: useColors().background };
  const artSize = useIsCompact() ? 64 : 104;
  useAnnouncement(title);

  return (
    <Screen background="primary">
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <Animated.View entering={ZoomIn.duration(durationMs.long)}>
            <LineArt name={art} size={artSize} color="onFill" />
          </Animated.View>
          <View>
            <AppText role="heading" variant="title" color="onFill" isCentered>
              {title}
            </AppText>
            <AppText color="onFill" isCentered>
              {subtitle}
            </AppText>
          </View>
        </View>
        <View style={[styles.sheet, sheetStyle]}>{children}</View>
      </ScrollView>
      <View style={sheetStyle}>
        <ScreenFooter>
          <DoubleTapGuard style={styles.actions}>{actions}</DoubleTapGuard>
        </ScreenFooter>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: SCREEN_MARGIN,
  },
  sheet: {
    gap: spacing.md,
    padding: SCREEN_MARGIN,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  actions: { gap: spacing.sm },
});
