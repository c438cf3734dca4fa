import { zip } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { ExerciseViewProps } from '@/src/components/exercises/exerciseViewProps';
import { MatchTile, type Pair } from '@/src/components/exercises/MatchTile';
import type { OptionStatus } from '@/src/components/exercises/optionStatus';
import { AppText } from '@/src/components/ui/AppText';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useServices } from '@/src/hooks/useServices';
import { exerciseStrings } from '@/src/strings/exercises';
import { spacing } from '@/src/theme/tokens';

const isCorrectPair = ({ word, meaning }: Pair) => word.meaningVi === meaning;

export function MatchExercise({ exercise, isAnswered, onSubmit }: ExerciseViewProps<'match'>) {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<Partial<Pair>>();
  const [triedPairs, setTriedPairs] = useState<Pair[]>([]);

  const words = exercise.pairExpressions;
  const lastPair = selection ? undefined : triedPairs.at(-1);
  const wrongPair = lastPair && !isCorrectPair(lastPair) ? lastPair : undefined;
  useAnnouncement(lastPair && (wrongPair ? exerciseStrings.mismatched : exerciseStrings.matched));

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

  // With a stable callback, a tap renders only the tiles whose status changed.
  const selectOption = useLatestCallback((option: Partial<Pair>) => {
    const { word, meaning } = { ...selection, ...option };
    if (word && meaning) tryPair({ word, meaning });
    else setSelection(option);
  });

  function getStatus<Side extends keyof Pair>(side: Side, option: Pair[Side]): OptionStatus {
    if (triedPairs.some((pair) => pair[side] === option && isCorrectPair(pair))) return 'correct';
    if (wrongPair?.[side] === option) return 'wrong';
    return selection?.[side] === option ? 'selected' : 'idle';
  }

  return (
    <>
      <View style={styles.rows}>
        {zip(words, exercise.options).map(([word, meaning]) => (
          <View key={word.hanzi} style={styles.row}>
            <MatchTile option={word} status={getStatus('word', word)} onSelect={selectOption} />
            <MatchTile
              option={meaning}
              status={getStatus('meaning', meaning)}
              onSelect={selectOption}
            />
          </View>
        ))}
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
});
