import { type ReactNode, useContext, useEffect } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/src/components/ui/AppText';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { BlockTouchesContext } from '@/src/components/ui/TouchBlocker';
import { commonStrings } from '@/src/strings/common';
import { durationMs, radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { title: string; onClose: () => void; children: ReactNode };

// An `entering` animation would end at the first layout's position. Android then enlarges a Modal
// by the system bars, which would leave a gap below the sheet.
const SLIDE_IN = {
  animationName: {
    from: { transform: [{ translateY: '100%' }] },
    to: { transform: [{ translateY: '0%' }] },
  },
  animationDuration: durationMs.medium,
  animationTimingFunction: 'ease-out',
} as const;

/** A modal sheet. It is open while it is mounted. */
export function BottomSheet({ title, onClose, children }: Props) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const blockTouches = useContext(BlockTouchesContext);

  // A double tap that closes the sheet must not press what was under it.
  useEffect(() => blockTouches, [blockTouches]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <DoubleTapGuard style={[styles.container, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} aria-hidden onPress={onClose} style={styles.container} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border },
            !isMotionReduced && SLIDE_IN,
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="textMuted"
              label={commonStrings.close}
              onPress={onClose}
            />
          </View>
          <ScreenBody hasBottomInset>{children}</ScreenBody>
        </Animated.View>
      </DoubleTapGuard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: {
    maxHeight: '90%',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
