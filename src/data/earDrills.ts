import { findWord, getAllWords } from '@/src/data/packs';
import { getRequired, indexById } from '@/src/data/recordIndex';
import { getNumberLevels } from '@/src/data/supplements';
import type { EarSkill } from '@/src/domain/earTraining';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { generateNumberDrill } from '@/src/domain/exercises/numberDrill';
import { getToneConfusions } from '@/src/domain/exercises/toneConfusions';
import { generateToneDrill, TONE_LEVELS } from '@/src/domain/exercises/toneDrill';
import type { Attempt } from '@/src/domain/records';

/** Returns a level's next drill. The latest of `attempts` is its seed, so each round differs. */
export function getEarDrill(
  skill: EarSkill,
  levelId: string,
  attempts: readonly Attempt[],
): ExerciseOfType<EarSkill>[] {
  const seed = `${levelId}:${attempts.at(-1)?.id ?? ''}`;
  if (skill === 'number') {
    const level = getRequired(indexById(getNumberLevels()), levelId, 'levelId');
    return generateNumberDrill(level, attempts, seed);
  }
  return generateToneDrill({
    level: getRequired(indexById(TONE_LEVELS), levelId, 'levelId'),
    words: getAllWords(),
    confusions: getToneConfusions(attempts, findWord),
    seed,
  });
}
