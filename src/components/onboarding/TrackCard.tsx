import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { LineArt } from '@/src/components/art/LineArt';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { getLessonOutlines } from '@/src/data/catalog';
import type { Track } from '@/src/domain/course';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { onboardingStrings } from '@/src/strings/onboarding';
import { durationMs, fontFamily, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { track: Track; isSelected: boolean; onPress: () => void };

export function TrackCard({ track, isSelected, onPress }: Props) {
  const colors = useColors();
  const isCompact = useIsCompact();
  const lessonCountLabel = onboardingStrings.lessonCount(getLessonOutlines(track.id).length);

  return (
    <PressableScale
      role="radio"
      aria-label={`${track.titleVi}, ${track.descriptionVi}, ${lessonCountLabel}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        {
          backgroundColor: colors.primaryContainer,
          borderColor: isSelected ? colors.accent : colors.primaryContainer,
        },
      ]}
    >
      <LineArt name={track.id} size={isCompact ? 52 : 104} />
      <View>
        <AppText
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          isCentered
          style={styles.title}
        >
          {track.titleVi}
        </AppText>
        <AppText variant={isCompact ? 'small' : 'caption'} isCentered>
          {track.descriptionVi}
        </AppText>
      </View>
      {!isCompact && (
        <AppText variant="label" color="onPrimaryContainer">
          {lessonCountLabel}
        </AppText>
      )}
      {isSelected && (
        <Animated.View entering={ZoomIn.duration(durationMs.short)} style={styles.checkMark}>
          <Icon name="check-circle" color="accent" />
        </Animated.View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    // Two cards fill a row.
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 3,
    borderRadius: radius.card,
  },
  compactCard: { gap: spacing.xs, paddingHorizontal: 0, paddingVertical: spacing.sm },
  title: { fontFamily: fontFamily.extraBold },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
