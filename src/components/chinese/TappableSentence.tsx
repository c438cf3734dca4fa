import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pronunciation } from '@/src/components/chinese/Pronunciation';
import { TokenButton } from '@/src/components/chinese/TokenButton';
import { TokenGloss } from '@/src/components/chinese/TokenGloss';
import { AppText } from '@/src/components/ui/AppText';
import type { Sentence } from '@/src/domain/course';
import { spacing } from '@/src/theme/tokens';

type Props = { sentence: Sentence; highlightedHanzi?: string };

/** A sentence with its readings and meaning. Tapping a word plays it and shows what it means. */
export function TappableSentence({ sentence, highlightedHanzi }: Props) {
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedToken = sentence.tokens[selectedIndex];

  return (
    <View style={styles.container}>
      <View style={styles.tokens}>
        {sentence.tokens.map((token, index) => (
          <TokenButton
            key={index}
            token={token}
            index={index}
            isSelected={index === selectedIndex}
            isHighlighted={token.hanzi === highlightedHanzi}
            onSelect={setSelectedIndex}
          />
        ))}
      </View>
      {selectedToken && <TokenGloss token={selectedToken} />}
      <Pronunciation expression={sentence} />
      <AppText color="textMuted">{sentence.meaningVi}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  tokens: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xs },
});
