import { groupBy } from 'es-toolkit';

import { areAmbiguous, type Candidate } from '@/src/domain/exercises/optionConflicts';
import type { Random } from '@/src/domain/random';

/** A shared tag (kind of word, unit) outweighs this many characters of difference in length. */
const SHARED_TAG_WEIGHT = 3;

function calculateSimilarity(subject: Candidate, candidate: Candidate): number {
  let similarity = -Math.abs(subject.hanzi.length - candidate.hanzi.length);
  for (const tag of subject.tags ?? []) {
    if (candidate.tags?.includes(tag)) similarity += SHARED_TAG_WEIGHT;
  }
  return similarity;
}

/** Yields `subject`, then `pool` from the most to the least similar, with ties in random order. */
export function* iterateBySimilarity(
  subject: Candidate,
  pool: readonly Candidate[],
  random: Random,
): Generator<Candidate> {
  yield subject;
  const groups = groupBy(pool, (candidate) => calculateSimilarity(subject, candidate));
  const sortedGroups = Object.entries(groups).sort(([a], [b]) => Number(b) - Number(a));
  for (const [, group] of sortedGroups) yield* random.shuffle(group);
}

/** Takes up to `count` candidates in order, skipping any that is ambiguous with an earlier one. */
export function takeUnambiguous(candidates: Iterable<Candidate>, count: number): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of candidates) {
    if (!selected.some((other) => areAmbiguous(candidate, other))) selected.push(candidate);
    if (selected.length === count) break;
  }
  return selected;
}
