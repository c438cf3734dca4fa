import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { PlayControls } from '@/src/components/chinese/PlayControls';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { chineseStrings } from '@/src/strings/chinese';
import { spacing } from '@/src/theme/tokens';

type Props = { exercise: ExerciseOfType<'number'>; onAudioUnavailable: () => void };

/** The clip and its translation. A compact screen gets one row, so that the keypad fits below. */
export function NumberPrompt({ exercise, onAudioUnavailable }: Props) {
  const clipProps = { audioFile: exercise.audioFile, onUnavailable: onAudioUnavailable };

  return useIsCompact() ? (
    <View style={styles.row}>
      <PlayButton {...clipProps} variant="primary" isAutoPlayed />
      <PlayButton {...clipProps} variant="slow" label={chineseStrings.playSlowly} />
      <AppText variant="captionStrong" style={styles.text}>
        {exercise.prompt}
      </AppText>
    </View>
  ) : (
    <Card style={styles.card}>
      <PlayControls {...clipProps} />
      <AppText variant="subheading" isCentered>
        {exercise.prompt}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  card: { gap: spacing.md },
});
