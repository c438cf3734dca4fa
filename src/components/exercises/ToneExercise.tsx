import { chunk } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { PlayControls } from '@/src/components/chinese/PlayControls';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { PromptCard } from '@/src/components/exercises/PromptCard';
import { SkipListening } from '@/src/components/exercises/SkipListening';
import { ToneOption } from '@/src/components/exercises/ToneOption';
import { AppText } from '@/src/components/ui/AppText';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { exerciseStrings } from '@/src/strings/exercises';
import { spacing } from '@/src/theme/tokens';

const COLUMN_COUNT = 2;

export function ToneExercise(props: ExerciseViewProps<'tone'>) {
  const { exercise, isAnswered, onAudioUnavailable, onSkip } = props;
  const isCompact = useIsCompact();
  return (
    <>
      <PromptCard style={styles.card}>
        <PlayControls audioFile={exercise.audioFile} onUnavailable={onAudioUnavailable} />
        {!isAnswered && !isCompact && (
          <AppText variant="caption" color="textMuted" isCentered>
            {exerciseStrings.toneHint}
          </AppText>
        )}
      </PromptCard>
      <View role="radiogroup" style={styles.grid}>
        {chunk(exercise.options, COLUMN_COUNT).map((options, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {options.map((option) => (
              <ToneOption key={option} option={option} {...props} />
            ))}
          </View>
        ))}
      </View>
      {!isAnswered && <SkipListening onSkip={onSkip} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  grid: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
});
