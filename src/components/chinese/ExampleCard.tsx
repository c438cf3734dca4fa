import { StyleSheet } from 'react-native';

import { PlayButton } from '@/src/components/chinese/PlayButton';
import { TappableSentence } from '@/src/components/chinese/TappableSentence';
import { Card } from '@/src/components/ui/Card';
import type { Sentence } from '@/src/domain/course';
import { chineseStrings } from '@/src/strings/chinese';
import { spacing } from '@/src/theme/tokens';

type Props = { sentence: Sentence; highlightedHanzi?: string };

export function ExampleCard({ sentence, highlightedHanzi }: Props) {
  return (
    <Card style={styles.card}>
      <TappableSentence sentence={sentence} highlightedHanzi={highlightedHanzi} />
      <PlayButton audioFile={sentence.audioFile} label={chineseStrings.playSentence} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
