import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { ToneContour } from '@/src/components/chinese/ToneContour';
import { AppText } from '@/src/components/ui/AppText';
import type { Word } from '@/src/domain/course';
import { getTone } from '@/src/domain/pinyin/tone';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { MIN_LINE_HEIGHT_RATIO, SCREEN_MARGIN, spacing } from '@/src/theme/tokens';

type Props = {
  word: Pick<Word, 'hanzi' | 'traditional' | 'pinyin' | 'syllables'>;
  isPinyinHidden?: boolean;
};

const CARD_INSET = 2 * (SCREEN_MARGIN + spacing.lg);
const MAX_PINYIN_SIZE = 24;
/** The mean width of a pinyin letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.66;

/** A word in large characters, each with its tone above and its syllable below, sized to a card. */
export function WordCharacters({ word, isPinyinHidden = false }: Props) {
  const { getHanzi } = useHanziScript();
  const maxHanziSize = useIsCompact() ? 60 : 76;
  const columnWidth =
    (useWindowDimensions().width - CARD_INSET) / word.syllables.length - spacing.xs;
  const hanziSize = Math.min(maxHanziSize, Math.floor(columnWidth));
  const maxLetterCount = Math.max(...word.syllables.map((syllable) => syllable.length));
  const pinyinSize = Math.min(MAX_PINYIN_SIZE, columnWidth / (maxLetterCount * LETTER_WIDTH_RATIO));
  const hanzi = getHanzi(word);

  return (
    <View
      accessible
      aria-label={isPinyinHidden ? hanzi : `${hanzi}, ${word.pinyin}`}
      style={styles.row}
    >
      {word.syllables.map((syllable, index) => (
        <View key={index} style={styles.column}>
          {!isPinyinHidden && <ToneContour tone={getTone(syllable)} width={hanziSize * 0.55} />}
          <HanziText size={hanziSize} allowFontScaling={false}>
            {[...hanzi][index]}
          </HanziText>
          {!isPinyinHidden && (
            <AppText
              variant="bodyStrong"
              allowFontScaling={false}
              style={{ fontSize: pinyinSize, lineHeight: pinyinSize * MIN_LINE_HEIGHT_RATIO }}
            >
              {syllable}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  column: { alignItems: 'center' },
});
