import { sortBy, uniqBy } from 'es-toolkit';

import type { Progress } from '@/src/domain/progress';
import {
  type Card,
  LESSON_STATUSES,
  type LessonProgress,
  type Profile,
} from '@/src/domain/records';
import type { Timestamp } from '@/src/domain/timestamp';

type Version = { updatedAt?: Timestamp; content: object };

function serializeSorted(content: object): string {
  return JSON.stringify(sortBy(Object.entries(content), [([name]) => name]));
}

/** Compares by time, then by content, so that every device breaks a tie the same way. */
function isLaterVersion(first: Version, second: Version): boolean {
  if (first.updatedAt !== second.updatedAt) {
    return (first.updatedAt ?? '') > (second.updatedAt ?? '');
  }
  return serializeSorted(first.content) > serializeSorted(second.content);
}

function mergeCard(first: Card, second: Card): Card {
  const toVersion = (card: Card) => ({ updatedAt: card.lastReviewedAt, content: card });
  return isLaterVersion(toVersion(second), toVersion(first)) ? second : first;
}

export function mergeLessonProgress(first: LessonProgress, second: LessonProgress): LessonProgress {
  const getRank = ({ status }: LessonProgress) => LESSON_STATUSES.indexOf(status);
  // sort() puts undefined last.
  const [completedAt] = [first.completedAt, second.completedAt].sort();
  return {
    lessonId: first.lessonId,
    status: getRank(first) >= getRank(second) ? first.status : second.status,
    bestAccuracy: Math.max(first.bestAccuracy, second.bestAccuracy),
    ...(completedAt && { completedAt }),
  };
}

export function mergeProfile(first: Profile, second: Profile): Profile {
  const toVersion = (profile: Profile) => ({
    updatedAt: profile.settingsUpdatedAt,
    content: profile.settings,
  });
  const { settings, settingsUpdatedAt } = isLaterVersion(toVersion(second), toVersion(first))
    ? second
    : first;
  const badges = sortBy([...first.badges, ...second.badges], ['earnedAt', 'id']);
  const unlocks = sortBy([...first.extendedUnlocks, ...second.extendedUnlocks], ['date', 'setId']);
  return {
    settings,
    settingsUpdatedAt,
    badges: uniqBy(badges, ({ id }) => id),
    extendedUnlocks: uniqBy(unlocks, ({ date, setId }) => `${date} ${setId}`),
  };
}

function mergeById<Value>(
  first: Record<string, Value>,
  second: Record<string, Value>,
  mergeValue: (firstValue: Value, secondValue: Value) => Value,
): Record<string, Value> {
  const secondEntries = Object.entries(second);
  // An unchanged reference spares a storage write and a render.
  if (secondEntries.length === 0) return first;

  const merged = { ...first };
  for (const [id, secondValue] of secondEntries) {
    const firstValue = first[id];
    merged[id] = firstValue === undefined ? secondValue : mergeValue(firstValue, secondValue);
  }
  return merged;
}

/** Combines two copies of a learner's progress. Commutative, associative and idempotent. */
export function mergeProgress(first: Progress, second: Progress): Progress {
  return {
    profile:
      first.profile && second.profile
        ? mergeProfile(first.profile, second.profile)
        : (first.profile ?? second.profile),
    xpByDay: mergeById(first.xpByDay, second.xpByDay, Math.max),
    cards: mergeById(first.cards, second.cards, mergeCard),
    lessonProgress: mergeById(first.lessonProgress, second.lessonProgress, mergeLessonProgress),
    // An attempt never changes, so two with one ID are the same.
    attempts: mergeById(first.attempts, second.attempts, (_, attempt) => attempt),
  };
}
