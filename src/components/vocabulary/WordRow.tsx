import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { PlayButton } from '@/src/components/chinese/PlayButton';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { getWord } from '@/src/data/packs';
import type { Word } from '@/src/domain/course';
import type { LearningState } from '@/src/domain/review';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useViReading } from '@/src/hooks/useViReading';
import { chineseStrings } from '@/src/strings/chinese';
import { vocabularyStrings } from '@/src/strings/vocabulary';
import { spacing } from '@/src/theme/tokens';
import { TrackContext } from '@/src/theme/useColors';

type Props = { wordId: string; learningState: LearningState; isHanVietShown: boolean };

const STATE_ICONS = {
  unlearned: { name: 'book-outline', color: 'outline' },
  due: { name: 'clock-outline', color: 'streak' },
  learning: { name: 'circle-slice-4', color: 'accent' },
  mastered: { name: 'check-circle', color: 'accent' },
} as const;

function WordReadings({ word }: { word: Word }) {
  const viReading = useViReading(word);
  return (
    <AppText variant="caption" color="textMuted">
      <AppText variant="captionStrong" color="accent">
        {word.pinyin}
      </AppText>
      {viReading && ` · ${viReading}`}
    </AppText>
  );
}

export const WordRow = memo(function WordRow({ wordId, learningState, isHanVietShown }: Props) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const word = getWord(wordId);
  const hanzi = useHanziScript().getHanzi(word);
  const stateLabel = vocabularyStrings.learningStates[learningState];

  function openFlashcard() {
    Keyboard.dismiss();
    navigation.navigate('Flashcard', { wordId });
  }

  return (
    <TrackContext value={word.trackId}>
      <View style={styles.row}>
        <PlayButton audioFile={word.audioFile} label={vocabularyStrings.playWord(word.meaningVi)} />
        <PressableScale
          testID="word-row"
          aria-label={[hanzi, word.pinyin, word.meaningVi, stateLabel].join(', ')}
          accessibilityHint={vocabularyStrings.openFlashcard}
          onPress={openFlashcard}
          style={[styles.button, !isCompact && styles.row]}
        >
          <View style={!isCompact && styles.texts}>
            <HanziText size={22}>{hanzi}</HanziText>
            <WordReadings word={word} />
            <AppText>{word.meaningVi}</AppText>
            {isHanVietShown && (
              <AppText variant="caption" color="textMuted">
                {chineseStrings.hanViet(word.hanViet)}
              </AppText>
            )}
          </View>
          <View style={isCompact ? styles.inlineState : styles.trailingState}>
            <Icon size={isCompact ? 16 : 20} {...STATE_ICONS[learningState]} />
            <AppText variant="small" color="textMuted">
              {stateLabel}
            </AppText>
          </View>
        </PressableScale>
      </View>
    </TrackContext>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  inlineState: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  trailingState: { minWidth: 60, alignItems: 'center', gap: spacing.xs },
});
