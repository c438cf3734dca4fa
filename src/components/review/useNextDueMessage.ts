import { findNextDueMs } from '@/src/domain/review';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectCards } from '@/src/store/selectors';
import { reviewStrings } from '@/src/strings/review';

/** Returns when the next card falls due or, for an empty deck, how to add cards. */
export function useNextDueMessage(nowMs: number): string {
  const nextDueMs = findNextDueMs(useAppSelector(selectCards));
  return nextDueMs === undefined
    ? reviewStrings.emptyDeck
    : reviewStrings.nextDue(nextDueMs, nowMs);
}
