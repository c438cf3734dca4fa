import { getNumberLevels } from '@/src/data/supplements';
import type { EarSkill, Level } from '@/src/domain/earTraining';
import { TONE_LEVELS } from '@/src/domain/exercises/toneDrill';
import { earTrainingStrings } from '@/src/strings/earTraining';

export function getLevels(skill: EarSkill): Level[] {
  if (skill === 'number') return getNumberLevels();
  return TONE_LEVELS.map(({ id }) => ({ id, ...earTrainingStrings.toneLevels[id] }));
}
