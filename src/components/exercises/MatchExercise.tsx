import { zip } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { OptionButton } from '@/src/components/exercises/OptionButton';
import { OPTION_COLORS, type OptionStatus } from '@/src/components/exercises/optionStatus';
import { WordTile } from '@/src/components/exercises/WordTile';
import { AppText } from '@/src/components/ui/AppText';
import type { Expression } from '@/src/domain/course';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useServices } from '@/src/hooks/useServices';
import { exerciseStrings } from '@/src/strings/exercises';
import { spacing } from '@/src/theme/tokens';

type Pair = { word: Expression; meaning: string };

const isCorrectPair = ({ word, meaning }: Pair) => word.meaningVi === meaning;

function getOptionProps(status: OptionStatus) {
  return {
    status,
    'aria-selected': status === 'selected',
    disabled: status === 'correct',
    style: styles.option,
  };
}

export function MatchExercise({ exercise, isAnswered, onSubmit }: ExerciseViewProps<'match'>) {
  const { haptics } = useServices();
  const { playClip, preloadClip } = useClipPlayer();
  const [selection, setSelection] = useState<Partial<Pair>>();
  const [triedPairs, setTriedPairs] = useState<Pair[]>([]);

  const words = exercise.pairExpressions;
  const lastPair = selection ? undefined : triedPairs.at(-1);
  const wrongPair = lastPair && !isCorrectPair(lastPair) ? lastPair : undefined;
  useAnnouncement(lastPair && (wrongPair ? exerciseStrings.mismatched : exerciseStrings.matched));

  function selectOption(option: Partial<Pair>) {
    const { word, meaning } = { ...selection, ...option };
    if (word && meaning) tryPair({ word, meaning });
    else setSelection(option);
  }

  function tryPair(pair: Pair) {
    const pairs = [...triedPairs, pair];
    setSelection(undefined);
    setTriedPairs(pairs);
    if (pairs.filter(isCorrectPair).length < words.length) {
      haptics.play(isCorrectPair(pair) ? 'selection' : 'error');
    } else {
      onSubmit(words.flatMap((word) => pairs.find((tried) => tried.word === word)?.meaning ?? []));
    }
  }

  function getStatus<Side extends keyof Pair>(side: Side, option: Pair[Side]): OptionStatus {
    if (triedPairs.some((pair) => pair[side] === option && isCorrectPair(pair))) return 'correct';
    if (wrongPair?.[side] === option) return 'wrong';
    return selection?.[side] === option ? 'selected' : 'idle';
  }

  return (
    <>
      <View style={styles.rows}>
        {zip(words, exercise.options).map(([word, meaning]) => {
          const meaningStatus = getStatus('meaning', meaning);
          return (
            <View key={word.hanzi} style={styles.row}>
              <WordTile
                {...getOptionProps(getStatus('word', word))}
                expression={word}
                onPressIn={() => preloadClip(word.audioFile)}
                onPress={() => {
                  void playClip(word.audioFile);
                  selectOption({ word });
                }}
              />
              <OptionButton
                {...getOptionProps(meaningStatus)}
                onPress={() => selectOption({ meaning })}
              >
                <AppText variant="bodyStrong" color={OPTION_COLORS[meaningStatus].text} isCentered>
                  {meaning}
                </AppText>
              </OptionButton>
            </View>
          );
        })}
      </View>
      {!isAnswered && (
        <AppText variant="caption" color={wrongPair ? 'onErrorContainer' : 'textMuted'} isCentered>
          {wrongPair ? exerciseStrings.mismatched : exerciseStrings.matchHint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 0.6, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, paddingVertical: 0 },
});
