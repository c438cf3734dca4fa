import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { fitPhrase, type Phrase, PHRASE_LINE_HEIGHT_RATIO, type Size } from '@/src/domain/phrases';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import type { ColorName } from '@/src/theme/colors';
import { spacing } from '@/src/theme/tokens';

type Props = { phrase: Phrase; color: ColorName };

const HORIZONTAL_MARGIN = spacing.md;

/** Fills the available space with `phrase` at the largest size that fits. */
export function FittedPhrase({ phrase, color }: Props) {
  const { getHanzi } = useHanziScript();
  const [size, setSize] = useState<Size>();
  const words = phrase.tokens.map((token) => ({ ...token, hanzi: getHanzi(token) }));
  const layout = size && fitPhrase(words, { ...size, width: size.width - 2 * HORIZONTAL_MARGIN });

  return (
    <View
      testID="fitted-phrase"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.area}
    >
      {layout && (
        <HanziText
          aria-label={getHanzi(phrase)}
          size={layout.fontSize}
          color={color}
          isCentered
          allowFontScaling={false}
          style={{ lineHeight: Math.floor(layout.fontSize * PHRASE_LINE_HEIGHT_RATIO) }}
        >
          {layout.lines.join('\n')}
        </HanziText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center' },
});
