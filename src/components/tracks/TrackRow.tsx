import { StyleSheet } from 'react-native';

import { LineArt } from '@/src/components/art/LineArt';
import { Card } from '@/src/components/ui/Card';
import { RadioRow } from '@/src/components/ui/RadioRow';
import type { Track } from '@/src/domain/course';
import { useTrackProgress } from '@/src/hooks/useTrackProgress';
import { trackStrings } from '@/src/strings/tracks';
import { radius, spacing } from '@/src/theme/tokens';

type Props = { track: Track; isSelected: boolean; onPress: () => void };

export function TrackRow({ track, isSelected, onPress }: Props) {
  const { doneCount, lessonCount } = useTrackProgress(track.id);
  return (
    <RadioRow
      title={track.titleVi}
      description={trackStrings.doneLessons(doneCount, lessonCount)}
      isSelected={isSelected}
      onPress={onPress}
      leading={
        <Card background="primaryContainer" style={styles.art}>
          <LineArt name={track.id} size={40} strokeWidth={4.5} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  art: { padding: spacing.sm, borderRadius: radius.button },
});
