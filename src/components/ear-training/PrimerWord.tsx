import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { ToneContour } from '@/src/components/chinese/ToneContour';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { PressableScale } from '@/src/components/ui/PressableScale';
import type { Expression } from '@/src/domain/course';
import { getSpokenSyllables } from '@/src/domain/pinyin/homophones';
import { getTone } from '@/src/domain/pinyin/tone';
import { useClipPlayer } from '@/src/hooks/useClipPlayer';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { earTrainingStrings } from '@/src/strings/earTraining';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { word: Expression; hint?: string; children?: ReactNode };

/** A card that plays `word`, and shows its spoken tones with `children` beside them. */
export function PrimerWord({ word, hint, children }: Props) {
  const colors = useColors();
  const { getHanzi } = useHanziScript();
  const { playClip, preloadClip, isPlaying } = useClipPlayer();

  return (
    <PressableScale
      aria-label={earTrainingStrings.wordLabel(word.pinyin, word.meaningVi)}
      accessibilityHint={hint}
      onPressIn={() => preloadClip(word.audioFile)}
      onPress={() => void playClip(word.audioFile)}
      style={[
        styles.card,
        { backgroundColor: isPlaying ? colors.primaryContainer : colors.surface },
      ]}
    >
      <View style={styles.word}>
        <View style={styles.line}>
          {getSpokenSyllables(word.pinyin).map((syllable, index) => (
            <ToneContour key={index} tone={getTone(syllable)} width={32} />
          ))}
        </View>
        <HanziText size={30}>{getHanzi(word)}</HanziText>
        <View style={styles.line}>
          <AppText variant="bodyStrong">{word.pinyin}</AppText>
          <AppText color="onPrimaryContainer">({word.viReading})</AppText>
        </View>
        <AppText variant="small" color="textMuted" isCentered>
          {word.meaningVi}
        </AppText>
      </View>
      {children}
      <View style={styles.speaker}>
        <Icon name="volume-high" size={20} color="accent" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  word: { flex: 1, alignItems: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  speaker: { position: 'absolute', top: spacing.md, right: spacing.md },
});
