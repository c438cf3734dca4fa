import { StyleSheet, View } from 'react-native';

import { ExampleCard } from '@/src/components/chinese/ExampleCard';
import { PlayButton } from '@/src/components/chinese/PlayButton';
import { ViReadingChip } from '@/src/components/chinese/ViReadingChip';
import { WordCharacters } from '@/src/components/chinese/WordCharacters';
import { WordNotes } from '@/src/components/chinese/WordNotes';
import { AppText } from '@/src/components/ui/AppText';
import { Divider } from '@/src/components/ui/Divider';
import type { Word } from '@/src/domain/course';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme/tokens';

type Props = { word: Word };

export function FlashcardBack({ word }: Props) {
  const isCompact = useIsCompact();
  return (
    <>
      <View style={[styles.answer, { gap: isCompact ? spacing.sm : spacing.md }]}>
        <WordCharacters word={word} />
        <View style={styles.pronunciation}>
          <PlayButton
            audioFile={word.audioFile}
            variant="primary"
            size={isCompact ? MIN_TOUCH_SIZE : 60}
          />
          <ViReadingChip expression={word} />
        </View>
        <View style={styles.divider}>
          <Divider />
        </View>
        <View style={styles.meaning}>
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
            {word.meaningVi}
          </AppText>
          <WordNotes word={word} />
        </View>
      </View>
      <Divider />
      <ExampleCard sentence={word.example} highlightedHanzi={word.hanzi} />
    </>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, paddingTop: 0 },
  pronunciation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  divider: { marginHorizontal: spacing.xxxl, marginTop: spacing.xs },
  meaning: { gap: spacing.xs },
});
