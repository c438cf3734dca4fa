import type { Settings } from '@/src/domain/settings';

export type StepProps = {
  /** The learner's choices so far. Nothing is stored until the last step. */
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
};
