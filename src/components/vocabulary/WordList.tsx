import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider } from '@/src/components/ui/Divider';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { useScreenContentStyle } from '@/src/components/ui/useScreenContentStyle';
import type { WordListItem } from '@/src/components/vocabulary/useWordListItems';
import { WordRow } from '@/src/components/vocabulary/WordRow';
import { getLearningState } from '@/src/domain/review';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useNow } from '@/src/hooks/useNow';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCards } from '@/src/store/selectors';
import { vocabularyStrings } from '@/src/strings/vocabulary';
import { radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { items: WordListItem[]; isSearchResult: boolean };

/** The height that stays mounted, in screens. The default of 21 is slow to refill after a search. */
const WINDOW_SIZE = 7;

export const WordList = memo(function WordList({ items, isSearchResult }: Props) {
  const colors = useColors();
  const contentStyle = useScreenContentStyle(true);
  const nowMs = useNow();
  const cards = useAppSelector(selectCards);
  const cardsByWordId = useMemo(() => new Map(cards.map((card) => [card.wordId, card])), [cards]);

  const countLearnedWords = () => items.filter(({ wordId }) => cardsByWordId.has(wordId)).length;
  const label = isSearchResult
    ? vocabularyStrings.resultCount(items.length)
    : vocabularyStrings.wordCount(countLearnedWords(), items.length);
  useAnnouncement(label);

  return (
    <FlatList
      data={items}
      keyExtractor={({ wordId }) => wordId}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={<SectionLabel>{label}</SectionLabel>}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: { wordId, matchedField }, index }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstCell,
            index === items.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider />}
          <WordRow
            wordId={wordId}
            learningState={getLearningState(cardsByWordId.get(wordId), nowMs)}
            isHanVietShown={matchedField === 'hanViet'}
          />
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.sm },
  cell: { paddingHorizontal: spacing.md },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
