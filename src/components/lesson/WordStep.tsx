import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ExampleCard } from '@/src/components/chinese/ExampleCard';
import { PlayControls } from '@/src/components/chinese/PlayControls';
import { ViReadingChip } from '@/src/components/chinese/ViReadingChip';
import { WordCharacters } from '@/src/components/chinese/WordCharacters';
import { WordNotes } from '@/src/components/chinese/WordNotes';
import { RecordButton } from '@/src/components/recording/RecordButton';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import type { Word } from '@/src/domain/course';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { durationMs, spacing } from '@/src/theme/tokens';

type Props = { word: Word; label: string };

export function WordStep({ word, label }: Props) {
  const isCompact = useIsCompact();
  useAnnouncement(`${label}: ${word.meaningVi}`);
  return (
    <ScreenBody persistentScrollbar>
      <SectionLabel>{label}</SectionLabel>
      <Card style={styles.card}>
        <Animated.View entering={FadeIn.duration(durationMs.medium)} style={styles.content}>
          <WordCharacters word={word} />
          <ViReadingChip expression={word} />
          <AppText variant={isCompact ? 'heading' : 'title'} isCentered>
            {word.meaningVi}
          </AppText>
          <PlayControls
            audioFile={word.audioFile}
            trailing={<RecordButton modelAudioFile={word.audioFile} />}
          />
          <View style={styles.notes}>
            <WordNotes word={word} />
          </View>
        </Animated.View>
      </Card>
      <ExampleCard sentence={word.example} highlightedHanzi={word.hanzi} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: spacing.md },
  notes: { alignSelf: 'stretch', marginTop: spacing.xs },
});
