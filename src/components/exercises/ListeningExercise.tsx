import { StyleSheet } from 'react-native';

import { ChoiceList } from '@/src/components/exercises/ChoiceList';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { PromptCard } from '@/src/components/exercises/PromptCard';
import { SkipListening } from '@/src/components/exercises/SkipListening';
import { PlayControls } from '@/src/components/chinese/PlayControls';

export function ListeningExercise(props: ExerciseViewProps<'listening'>) {
  return (
    <>
      <PromptCard style={styles.prompt}>
        <PlayControls
          audioFile={props.exercise.audioFile}
          onUnavailable={props.onAudioUnavailable}
        />
      </PromptCard>
      <ChoiceList {...props} />
      {!props.isAnswered && <SkipListening onSkip={props.onSkip} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, maxHeight: 150, justifyContent: 'center' },
});
