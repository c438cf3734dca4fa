import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { Pronunciation } from '@/src/components/chinese/Pronunciation';
import { TokenGloss } from '@/src/components/chinese/TokenGloss';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Sentence } from '@/src/domain/course';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { chineseStrings } from '@/src/strings/chinese';
import { spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { sentence: Sentence; highlightedHanzi?: string };

/** A sentence with its readings and meaning. Tapping a word plays it and shows what it means. */
export function TappableSentence({ sentence, highlightedHanzi }: Props) {
  const colors = useColors();
  const { getHanzi } = useHanziScript();
  const { playClip, preloadClip } = useClipPlayer();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedToken = sentence.tokens[selectedIndex];

  return (
    <View style={styles.container}>
      <View style={styles.tokens}>
        {sentence.tokens.map((token, index) => {
          const isSelected = index === selectedIndex;
          return (
            <PressableScale
              key={index}
              aria-label={getHanzi(token)}
              accessibilityHint={chineseStrings.tokenHint}
              hitSlop={spacing.sm}
              style={styles.token}
              onPressIn={() => preloadClip(token.audioFile)}
              onPress={() => {
                void playClip(token.audioFile);
                setSelectedIndex(index);
              }}
            >
              <View
                style={[
                  styles.underline,
                  { borderColor: isSelected ? colors.accent : colors.border },
                ]}
              >
                <HanziText
                  size={26}
                  color={isSelected || token.hanzi === highlightedHanzi ? 'accent' : 'text'}
                >
                  {getHanzi(token)}
                </HanziText>
              </View>
              {token.punctuation && <HanziText size={20}>{token.punctuation}</HanziText>}
            </PressableScale>
          );
        })}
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
  token: { flexDirection: 'row', alignItems: 'flex-end' },
  underline: { borderBottomWidth: 2 },
});
