import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HanziText } from '@/src/components/chinese/HanziText';
import { PlayButton } from '@/src/components/chinese/PlayButton';
import { PromptCard } from '@/src/components/exercises/PromptCard';
import type { Expression } from '@/src/domain/course';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { spacing } from '@/src/theme/tokens';

type Props = { word: Expression; onAudioUnavailable: () => void; children: ReactNode };

export function WordPrompt({ word, onAudioUnavailable, children }: Props) {
  const { getHanzi } = useHanziScript();
  const hanziSize = useIsCompact() ? 34 : 46;
  return (
    <PromptCard style={styles.card}>
      <PlayButton
        audioFile={word.audioFile}
        variant="primary"
        size={60}
        isAutoPlayed
        onUnavailable={onAudioUnavailable}
      />
      <View style={styles.texts}>
        <HanziText size={hanziSize}>{getHanzi(word)}</HanziText>
        {children}
      </View>
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
