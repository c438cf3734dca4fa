import { getLevels } from '@/src/components/ear-training/levels';
import {
  calculateLevelScore,
  type EarSkill,
  type Level,
  type LevelScore,
} from '@/src/domain/earTraining';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAttempts } from '@/src/store/selectors';

export type ScoredLevel = Level & LevelScore;

export function useScoredLevels(skill: EarSkill): ScoredLevel[] {
  const attempts = useAppSelector(selectAttempts);
  return getLevels(skill).map((level) => ({
    ...level,
    ...calculateLevelScore(skill, level.id, attempts),
  }));
}
