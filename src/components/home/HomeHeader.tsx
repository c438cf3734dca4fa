import { StyleSheet, View } from 'react-native';

import { NotSyncedDot } from '@/src/components/home/NotSyncedDot';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { getTrack } from '@/src/data/catalog';
import type { LocalDate } from '@/src/domain/localDate';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectIsNotSynced, selectSettings, selectStreak } from '@/src/store/selectors';
import { homeStrings } from '@/src/strings/home';
import { radius, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { today: LocalDate; onSwitchTrack: () => void };

export function HomeHeader({ today, onSwitchTrack }: Props) {
  const colors = useColors();
  const track = useAppSelector((state) => getTrack(selectSettings(state).activeTrackId));
  const streak = useAppSelector((state) => selectStreak(state, today));
  const isNotSynced = useAppSelector(selectIsNotSynced);

  return (
    <View style={styles.header}>
      <PressableScale
        aria-label={homeStrings.switchTrack(track.titleVi)}
        hitSlop={spacing.xs}
        onPress={onSwitchTrack}
        style={[styles.pill, styles.trackPill, { backgroundColor: colors.primaryContainer }]}
      >
        <AppText
          variant="captionStrong"
          color="onPrimaryContainer"
          numberOfLines={1}
          style={styles.trackTitle}
        >
          {track.titleVi}
        </AppText>
        <Icon name="chevron-down" size={20} color="onPrimaryContainer" />
      </PressableScale>
      {isNotSynced && <NotSyncedDot />}
      <View
        accessible
        aria-label={homeStrings.streakLabel(streak)}
        style={[styles.pill, { backgroundColor: colors.surface }]}
      >
        <Icon name="fire" size={20} color={streak > 0 ? 'streak' : 'outline'} />
        <AppText variant="captionStrong">
          {isNotSynced ? streak : homeStrings.streak(streak)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  trackPill: { flexShrink: 1, marginRight: 'auto', paddingLeft: spacing.lg },
  trackTitle: { flexShrink: 1 },
});
