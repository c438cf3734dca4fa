import { getLatestAttempts } from '@/src/domain/attempts';
import { CATEGORIES, type Category } from '@/src/domain/exercises/exercise';
import type { LocalDate } from '@/src/domain/localDate';
import type { Attempt } from '@/src/domain/records';

/** In list order. Unlocks and attempts store these IDs, so a released one must not change. */
export const SET_IDS = ['mixed', 'listening', 'tones', 'sentences', 'long'] as const;
export type SetId = (typeof SET_IDS)[number];

const FREE_SET_ID = SET_IDS[0];

type SetDefinition = { categories: readonly Category[]; exerciseCount: number };

/** Each set has a category that any word supports, so it is empty only if no word is learned. */
export const SET_DEFINITIONS: Record<SetId, SetDefinition> = {
  mixed: { categories: CATEGORIES, exerciseCount: 10 },
  listening: { categories: ['listening', 'vocab'], exerciseCount: 10 },
  tones: { categories: ['tone', 'listening'], exerciseCount: 10 },
  sentences: { categories: ['grammar', 'wordOrder', 'vocab'], exerciseCount: 10 },
  long: { categories: CATEGORIES, exerciseCount: 20 },
};

/** A set on one day. The counts use the latest attempt at each of its exercises. */
export type DailySet = {
  id: SetId;
  isLocked: boolean;
  exerciseCount: number;
  answeredCount: number;
  correctCount: number;
};

/** Seeds the set, and prefixes its exercise IDs so that its attempts can be found. */
export function getSetKey(setId: SetId, date: LocalDate): string {
  return `${date}-${setId}`;
}

type DailySetParameters = {
  today: LocalDate;
  adsRemoved: boolean;
  unlockedSetIds: string[];
  attempts: Attempt[];
};

export function getDailySets(parameters: DailySetParameters): DailySet[] {
  const { today, adsRemoved, unlockedSetIds, attempts } = parameters;
  return SET_IDS.map((id) => {
    const setKey = getSetKey(id, today);
    const setAttempts = attempts.filter(({ exerciseId }) => exerciseId.startsWith(setKey));
    const latestAttempts = getLatestAttempts(setAttempts, 'exerciseId');
    return {
      id,
      isLocked: id !== FREE_SET_ID && !adsRemoved && !unlockedSetIds.includes(id),
      exerciseCount: SET_DEFINITIONS[id].exerciseCount,
      answeredCount: latestAttempts.length,
      correctCount: latestAttempts.filter(({ correct }) => correct).length,
    };
  });
}
