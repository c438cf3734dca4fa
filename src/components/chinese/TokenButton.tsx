import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Token } from '@/src/domain/course';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { chineseStrings } from '@/src/strings/chinese';
import { spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  token: Token;
  index: number;
  isSelected: boolean;
  isHighlighted: boolean;
  onSelect: (index: number) => void;
};

/** A word of a sentence, which plays when tapped. */
export function TokenButton({ token, index, isSelected, isHighlighted, onSelect }: Props) {
  const colors = useColors();
  const { getHanzi } = useHanziScript();
  const { playClip, preloadClip } = useClipPlayer();

  return (
    <PressableScale
      aria-label={getHanzi(token)}
      accessibilityHint={chineseStrings.tokenHint}
      hitSlop={spacing.sm}
      style={styles.token}
      onPressIn={() => preloadClip(token.audioFile)}
      onPress={() => {
        void playClip(token.audioFile);
        onSelect(index);
      }}
    >
      <View style={[styles.underline, { borderColor: isSelected ? colors.accent : colors.border }]}>
        <HanziText size={26} color={isSelected || isHighlighted ? 'accent' : 'text'}>
          {getHanzi(token)}
        </HanziText>
      </View>
      {token.punctuation && <HanziText size={20}>{token.punctuation}</HanziText>}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  token: { flexDirection: 'row', alignItems: 'flex-end' },
  underline: { borderBottomWidth: 2 },
});
