import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Word } from '@/src/domain/course';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { chineseStrings } from '@/src/strings/chinese';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { title: string; words: Word[] };

/** A card of words, each of which plays when tapped. */
export function WordChips({ title, words }: Props) {
  const colors = useColors();
  const { getHanzi } = useHanziScript();
  const { playClip, preloadClip } = useClipPlayer();

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{title}</AppText>
      <View style={styles.chips}>
        {words.map((word) => (
          <PressableScale
            key={word.id}
            aria-label={`${getHanzi(word)}, ${word.meaningVi}`}
            accessibilityHint={chineseStrings.play}
            onPressIn={() => preloadClip(word.audioFile)}
            onPress={() => void playClip(word.audioFile)}
            style={[styles.chip, { backgroundColor: colors.primaryContainer }]}
          >
            <HanziText size={22} color="onPrimaryContainer">
              {getHanzi(word)}
            </HanziText>
            <AppText variant="small" color="onPrimaryContainer">
              {word.pinyin}
            </AppText>
          </PressableScale>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
});
