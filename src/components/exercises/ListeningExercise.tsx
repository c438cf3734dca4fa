import { StyleSheet } from 'react-native';

import { ChoiceList } from '@/src/components/exercises/ChoiceList';
import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { SkipListening } from '@/src/components/exercises/SkipListening';
import { PlayControls } from '@/src/components/chinese/PlayControls';
import { Card } from '@/src/components/ui/Card';

export function ListeningExercise(props: ExerciseViewProps<'listening'>) {
  return (
    <>
      <Card style={styles.prompt}>
        <PlayControls
          audioFile={props.exercise.audioFile}
          onUnavailable={props.onAudioUnavailable}
        />
      </Card>
      <ChoiceList {...props} />
      {!props.isAnswered && <SkipListening onSkip={props.onSkip} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, maxHeight: 150, justifyContent: 'center' },
});
