import { StyleSheet } from 'react-native';

import { OptionButton } from '@/src/components/exercises/OptionButton';
import { OPTION_COLORS, type OptionStatus } from '@/src/components/exercises/optionStatus';
import { WordTile } from '@/src/components/exercises/WordTile';
import { AppText } from '@/src/components/ui/AppText';
import type { Expression } from '@/src/domain/course';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';

export type Pair = { word: Expression; meaning: string };

type Props = {
  option: Pair[keyof Pair];
  status: OptionStatus;
  onSelect: (selection: Partial<Pair>) => void;
};

/** One side of a pair: a word, which plays when tapped, or a meaning. */
export function MatchTile({ option, status, onSelect }: Props) {
  const { playClip, preloadClip } = useClipPlayer();
  const tileProps = {
    status,
    'aria-selected': status === 'selected',
    disabled: status === 'correct',
    style: styles.tile,
  };

  if (typeof option === 'string') {
    return (
      <OptionButton {...tileProps} onPress={() => onSelect({ meaning: option })}>
        <AppText variant="bodyStrong" color={OPTION_COLORS[status].text} isCentered>
          {option}
        </AppText>
      </OptionButton>
    );
  }
  return (
    <WordTile
      {...tileProps}
      expression={option}
      onPressIn={() => preloadClip(option.audioFile)}
      onPress={() => {
        void playClip(option.audioFile);
        onSelect({ word: option });
      }}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: 0 },
});
