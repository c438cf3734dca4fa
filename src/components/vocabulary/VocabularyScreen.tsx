import { useDeferredValue, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { NoResults } from '@/src/components/vocabulary/NoResults';
import { SearchField } from '@/src/components/vocabulary/SearchField';
import { TrackFilter } from '@/src/components/vocabulary/TrackFilter';
import { useBackgroundIndexing } from '@/src/components/vocabulary/useBackgroundIndexing';
import { useWordListItems } from '@/src/components/vocabulary/useWordListItems';
import { WordList } from '@/src/components/vocabulary/WordList';
import type { TrackId } from '@/src/domain/course';
import { vocabularyStrings } from '@/src/strings/vocabulary';

export function VocabularyScreen() {
  const [inputText, setInputText] = useState('');
  const [trackId, setTrackId] = useState<TrackId>();
  // Typing stays responsive while the rows of the previous keystroke render.
  const query = useDeferredValue(inputText.trim());
  const items = useWordListItems(query, trackId);
  useBackgroundIndexing();

  return (
    <Screen>
      <ScreenHeader title={vocabularyStrings.title} />
      <SearchField value={inputText} onChange={setInputText} />
      <TrackFilter selectedTrackId={trackId} onSelect={setTrackId} />
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {items.length > 0 ? (
          // A new list starts at the top, and renders only its first rows at once.
          <WordList key={`${trackId} ${query}`} items={items} isSearchResult={query !== ''} />
        ) : (
          <NoResults
            query={query}
            onClearQuery={() => setInputText('')}
            onClearTrack={() => setTrackId(undefined)}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
