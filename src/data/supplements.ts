import type { NumberLevel, PrimerSection } from '@/src/domain/earTraining';
import type { PhraseGroup } from '@/src/domain/phrases';

// Metro evaluates a module at its first `require`, so none of these is loaded at start-up.

/** Returns the groups of urgent phrases, the emergency groups first. */
export function getPhraseGroups(): PhraseGroup[] {
  return require('@/assets/content/phrases.json');
}

/** Returns the levels of the number drill, in order of difficulty. */
export function getNumberLevels(): NumberLevel[] {
  return require('@/assets/content/numbers.json');
}

export function getTonePrimer(): PrimerSection[] {
  return require('@/assets/content/tones.json');
}
