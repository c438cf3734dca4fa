import { StyleSheet } from 'react-native';

import { InlineHanzi } from '@/src/components/chinese/InlineHanzi';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Word } from '@/src/domain/course';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { chineseStrings } from '@/src/strings/chinese';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { term: NonNullable<Word['taiwan']> };

export function TaiwanTermChip({ term }: Props) {
  const colors = useColors();
  const { playClip, preloadClip } = useClipPlayer();

  return (
    <PressableScale
      accessibilityHint={chineseStrings.play}
      hitSlop={spacing.sm}
      onPressIn={() => preloadClip(term.audioFile)}
      onPress={() => void playClip(term.audioFile)}
      style={[styles.chip, { backgroundColor: colors.primaryContainer }]}
    >
      <AppText variant="captionStrong" color="onPrimaryContainer" style={styles.text}>
        <InlineHanzi
          script="traditional"
          text={`${chineseStrings.taiwanTerm}: ${term.hanzi} ${term.pinyin}`}
        />
      </AppText>
      <Icon name="volume-high" size={18} color="onPrimaryContainer" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});
