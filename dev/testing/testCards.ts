import { createProgress, type Progress } from '@/src/domain/progress';
import type { Card } from '@/src/domain/records';
import { createCard } from '@/src/domain/scheduler';

/** Returns a seed with a card for each word. They fall due in order, 1 ms apart, up to `dueMs`. */
export function createDeckSeed(
  wordIds: string[],
  dueMs: number,
  overrides: Partial<Card> = {},
): Pick<Progress, 'cards'> {
  const cards = wordIds.map((wordId, index) => ({
    ...createCard(wordId, dueMs - (wordIds.length - 1 - index)),
    ...overrides,
  }));
  return { cards: createProgress({ cards }).cards };
}
