import { groupBy, maxBy, zip } from 'es-toolkit';

import type { Word } from '@/src/domain/course';
import { getTone, type Tone } from '@/src/domain/pinyin/tone';
import type { Attempt } from '@/src/domain/records';

/** Only this many of the latest tone attempts count, so that a corrected confusion expires. */
export const CONFUSION_WINDOW_SIZE = 40;
const MIN_MAIN_CONFUSION_COUNT = 2;

export type ToneConfusion = { expectedTone: Tone; selectedTone: Tone };

/**
 * Returns one confusion for each wrong syllable of the latest tone attempts, from lessons and
 * drills alike. `attempts` is in chronological order.
 */
export function getToneConfusions(
  attempts: readonly Attempt[],
  findWord: (wordId: string) => Word | undefined,
): ToneConfusion[] {
  return attempts
    .filter((attempt) => attempt.category === 'tone')
    .slice(-CONFUSION_WINDOW_SIZE)
    .flatMap(({ wordId, selectedAnswer }) => {
      if (!wordId || !selectedAnswer) return [];
      const expectedTones = findWord(wordId)?.syllables.map(getTone);
      const selectedTones = selectedAnswer.split(' ').map(getTone);
      return expectedTones?.length === selectedTones.length
        ? zip(expectedTones, selectedTones)
        : [];
    })
    .filter(([expectedTone, selectedTone]) => expectedTone !== selectedTone)
    .map(([expectedTone, selectedTone]) => ({ expectedTone, selectedTone }));
}

/** Returns the most frequent confusion, unless it occurred only once. */
export function findMainConfusion(confusions: ToneConfusion[]): ToneConfusion | undefined {
  const groups = groupBy(confusions, (item) => `${item.expectedTone}-${item.selectedTone}`);
  const largestGroup = maxBy(Object.values(groups), (group) => group.length) ?? [];
  return largestGroup.length >= MIN_MAIN_CONFUSION_COUNT ? largestGroup[0] : undefined;
}
