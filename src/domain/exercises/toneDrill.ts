import { range } from 'es-toolkit';

import type { Word } from '@/src/domain/course';
import { EAR_DRILL_LENGTH, getExerciseIdPrefix } from '@/src/domain/earTraining';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { CONFUSED_TONES, createReadingExercise } from '@/src/domain/exercises/readingExercise';
import type { ToneConfusion } from '@/src/domain/exercises/toneConfusions';
import { FULL_TONES, getTone, removeTone, type Tone } from '@/src/domain/pinyin/tone';
import { createRandom, type Random } from '@/src/domain/random';

type ToneLevelId = 'oneFour' | 'twoThree' | 'allTones' | 'oneFourPairs' | 'allPairs';
type ToneLevel = { id: ToneLevelId; syllableCount: number; tones: readonly Tone[] };

/** In order of difficulty. Tone 1 against tone 4 is the main confusion of Vietnamese learners. */
export const TONE_LEVELS: ToneLevel[] = [
  { id: 'oneFour', syllableCount: 1, tones: [1, 4] },
  { id: 'twoThree', syllableCount: 1, tones: [2, 3] },
  { id: 'allTones', syllableCount: 1, tones: FULL_TONES },
  { id: 'oneFourPairs', syllableCount: 2, tones: [1, 4] },
  { id: 'allPairs', syllableCount: 2, tones: FULL_TONES },
];

const MAX_CONFUSION_EXERCISE_COUNT = EAR_DRILL_LENGTH / 2;

type ToneDrillParameters = {
  level: ToneLevel;
  words: readonly Word[];
  confusions: readonly ToneConfusion[];
  seed: string;
};

/** The tone that an exercise tests, and a tone that must be among its wrong options. */
type Target = { expectedTone: Tone; selectedTone?: Tone };

function getTonePattern(syllables: readonly string[]): string {
  return syllables.map(getTone).join('');
}

/** Excludes words whose tones change through sandhi, or differ in Taiwan. */
function isLevelWord({ hanzi, pinyin, syllables, taiwan }: Word, level: ToneLevel): boolean {
  return (
    syllables.length === level.syllableCount &&
    syllables.every((syllable) => level.tones.includes(getTone(syllable))) &&
    getTonePattern(syllables) !== '33' &&
    !/[一不]/.test(hanzi) &&
    removeTone(taiwan?.pinyin ?? '') !== removeTone(pinyin)
  );
}

/** Takes up to half of the targets from `confusions`, and the rest evenly from the level's tones. */
function selectTargets({ level, confusions }: ToneDrillParameters, random: Random): Target[] {
  const levelConfusions = confusions.filter(
    (item) => level.tones.includes(item.expectedTone) && level.tones.includes(item.selectedTone),
  );
  const evenTones = range(EAR_DRILL_LENGTH).flatMap(() => random.shuffle(level.tones));
  const targets = [
    ...random.shuffle(levelConfusions).slice(0, MAX_CONFUSION_EXERCISE_COUNT),
    ...evenTones.map((expectedTone) => ({ expectedTone })),
  ];
  return random.shuffle(targets.slice(0, EAR_DRILL_LENGTH));
}

function createToneExercise(
  word: Word,
  { expectedTone, selectedTone }: Target,
  level: ToneLevel,
  random: Random,
): ExerciseOfType<'tone'> | undefined {
  const id = getExerciseIdPrefix('tone', level.id) + word.id;
  const confusedTones = selectedTone && { ...CONFUSED_TONES, [expectedTone]: [selectedTone] };
  const exercise = createReadingExercise(id, word, random, confusedTones);
  if (!exercise) return undefined;
  // A constant order lets the learner answer without searching the options.
  const options = exercise.options
    .map((option) => option.split(' '))
    .filter((syllables) => syllables.every((syllable) => level.tones.includes(getTone(syllable))))
    .sort((first, second) => Number(getTonePattern(first)) - Number(getTonePattern(second)))
    .map((syllables) => syllables.join(' '));
  return { ...exercise, type: 'tone', options };
}

/** Generates a drill on distinct words. Equal parameters give an equal drill. */
export function generateToneDrill(parameters: ToneDrillParameters): ExerciseOfType<'tone'>[] {
  const { level, words, seed } = parameters;
  const random = createRandom(seed);
  let unusedWords = random.shuffle(words.filter((word) => isLevelWord(word, level)));

  return selectTargets(parameters, random).flatMap((target) => {
    const word = unusedWords.find(({ syllables }) =>
      syllables.map(getTone).includes(target.expectedTone),
    );
    if (!word) return [];
    unusedWords = unusedWords.filter(({ audioFile }) => audioFile !== word.audioFile);
    return createToneExercise(word, target, level, random) ?? [];
  });
}
