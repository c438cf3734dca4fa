import { StyleSheet, View } from 'react-native';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { ViReadingChip } from '@/src/components/chinese/ViReadingChip';
import { WordCharacters } from '@/src/components/chinese/WordCharacters';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import type { Word } from '@/src/domain/course';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { reviewStrings } from '@/src/strings/review';
import { spacing } from '@/src/theme/tokens';

export type FlashcardFrontProps = {
  word: Word;
  isPinyinShown: boolean;
  onPinyinShownChange: (isPinyinShown: boolean) => void;
};

export function FlashcardFront({ word, isPinyinShown, onPinyinShownChange }: FlashcardFrontProps) {
  const isCompact = useIsCompact();
  return (
    <>
      <View style={[styles.prompt, { gap: isCompact ? spacing.sm : spacing.xl }]}>
        <WordCharacters word={word} isPinyinHidden={!isPinyinShown} />
        {isPinyinShown && <ViReadingChip expression={word} />}
        <PlayButton
          audioFile={word.audioFile}
          variant="primary"
          size={isCompact ? 56 : 72}
          isAutoPlayed
        />
        <Button
          variant="text"
          icon={isPinyinShown ? 'eye-off-outline' : 'eye-outline'}
          label={isPinyinShown ? reviewStrings.hidePinyin : reviewStrings.showPinyin}
          onPress={() => onPinyinShownChange(!isPinyinShown)}
        />
      </View>
      {!isCompact && (
        <AppText variant="caption" color="textMuted" isCentered style={styles.hint}>
          {reviewStrings.flipHint}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  hint: { padding: spacing.lg },
});
