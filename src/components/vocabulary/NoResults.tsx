import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { useWordListItems } from '@/src/components/vocabulary/useWordListItems';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { vocabularyStrings } from '@/src/strings/vocabulary';

type Props = { query: string; onClearQuery: () => void; onClearTrack: () => void };

export function NoResults({ query, onClearQuery, onClearTrack }: Props) {
  const unfilteredCount = useWordListItems(query).length;
  useAnnouncement(vocabularyStrings.noResults);

  const hasOtherTrackResults = unfilteredCount > 0;
  const message = hasOtherTrackResults
    ? vocabularyStrings.otherTrackResults(unfilteredCount)
    : vocabularyStrings.noResultsHint;

  return (
    <ScreenBody hasBottomInset>
      <EmptyState art="search" title={vocabularyStrings.noResults} message={message}>
        {hasOtherTrackResults ? (
          <Button
            variant="tonal"
            label={vocabularyStrings.searchAllTracks}
            onPress={onClearTrack}
          />
        ) : (
          <Button variant="tonal" label={vocabularyStrings.showAllWords} onPress={onClearQuery} />
        )}
      </EmptyState>
    </ScreenBody>
  );
}
