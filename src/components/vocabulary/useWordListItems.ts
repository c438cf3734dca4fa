import { useMemo } from 'react';

import { getWord } from '@/src/data/packs';
import type { FieldName } from '@/src/data/search/searchIndex';
import { searchWords } from '@/src/data/search/searchWords';
import { listWordIds } from '@/src/data/vocabulary';
import { TRACK_IDS, type TrackId } from '@/src/domain/course';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings } from '@/src/store/selectors';

export type WordListItem = { wordId: string; matchedField?: FieldName };

/**
 * Returns the matches of `query` in the track, or all of its words for an empty `query`. An
 * undefined `trackId` selects every track, the active one first.
 */
export function useWordListItems(query: string, trackId?: TrackId): WordListItem[] {
  const activeTrackId = useAppSelector((state) => selectSettings(state).activeTrackId);
  const wordIds = useMemo(
    () => listWordIds(trackId ? [trackId] : [activeTrackId, ...TRACK_IDS]),
    [trackId, activeTrackId],
  );

  // Only a search needs every word. Until then, just the packs of the visible rows are loaded.
  const isSearching = query !== '';
  const words = useMemo(() => (isSearching ? wordIds.map(getWord) : null), [isSearching, wordIds]);

  return useMemo(
    () => (words ? searchWords(words, query) : wordIds.map((wordId) => ({ wordId }))),
    [words, wordIds, query],
  );
}
