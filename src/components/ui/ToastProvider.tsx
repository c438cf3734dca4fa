import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/ui/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { ToastContext } from '@/src/hooks/useToast';
import { BUTTON_HEIGHT, durationMs, radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { children: ReactNode };

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const bottom = insets.bottom + BUTTON_HEIGHT + spacing.xxxl;
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn.duration(durationMs.short)}
          style={[styles.toast, { backgroundColor: colors.text, bottom }]}
        >
          <AppText variant="captionStrong" color="background" isCentered>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    padding: spacing.lg,
    borderRadius: radius.button,
    pointerEvents: 'none',
  },
});
