import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { commonStrings } from '@/src/strings/common';
import { onboardingStrings } from '@/src/strings/onboarding';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  stepIndex: number;
  title: string;
  message: string;
  actions: ReactNode;
  children: ReactNode;
};

const STEP_COUNT = 3;

export function StepLayout({ stepIndex, title, message, actions, children }: Props) {
  const colors = useColors();
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <Screen>
      <View style={styles.header}>
        {stepIndex > 0 && (
          <IconButton icon="arrow-left" label={commonStrings.back} onPress={navigation.goBack} />
        )}
        <View
          accessible
          role="progressbar"
          aria-label={onboardingStrings.step(stepIndex + 1, STEP_COUNT)}
          style={styles.progress}
        >
          {range(STEP_COUNT).map((index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
              ]}
            />
          ))}
        </View>
      </View>
      <ScreenBody>
        <View style={!isCompact && styles.texts}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
            {title}
          </AppText>
          <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted">
            {message}
          </AppText>
        </View>
        {children}
      </ScreenBody>
      <DoubleTapGuard>
        <ScreenFooter>{actions}</ScreenFooter>
      </DoubleTapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  progress: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN - spacing.sm,
  },
  segment: { flex: 1, height: spacing.sm, borderRadius: radius.full },
  texts: { gap: spacing.sm, marginBottom: spacing.sm },
});
