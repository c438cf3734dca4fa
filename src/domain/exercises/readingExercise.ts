import { partition, uniq } from 'es-toolkit';

import type { Word } from '@/src/domain/course';
import type { ExerciseOfType } from '@/src/domain/exercises/exercise';
import { getSubjectFields } from '@/src/domain/exercises/subject';
import { getSpokenSyllables } from '@/src/domain/pinyin/homophones';
import { FULL_TONES, getTone, NEUTRAL_TONE, setTone, type Tone } from '@/src/domain/pinyin/tone';
import type { Random } from '@/src/domain/random';

type ConfusedTones = Record<Tone, Tone[]>;

/** The tones that Vietnamese learners mistake each tone for, the most frequent first. */
export const CONFUSED_TONES: ConfusedTones = { 1: [4, 2], 2: [3, 1], 3: [2, 4], 4: [1, 3], 5: [] };

type TonePosition = {
  index: number;
  tone: Tone;
};

/** 一, 不 and neutral syllables have more than one correct tone, so they are never varied. */
function getTestablePositions(word: Word): TonePosition[] {
  return word.syllables
    .map((syllable, index) => ({ index, tone: getTone(syllable) }))
    .filter(({ index, tone }) => tone !== NEUTRAL_TONE && !/[一不]/.test(word.hanzi.charAt(index)));
}

function isToneOneOrFour({ tone }: TonePosition): boolean {
  return tone === 1 || tone === 4;
}

export function hasToneOneOrFour(word: Word): boolean {
  return getTestablePositions(word).some(isToneOneOrFour);
}

function varyTone(syllables: string[], index: number, tones: readonly Tone[]): string[][] {
  return tones.map((tone) =>
    syllables.map((syllable, other) => (other === index ? setTone(syllable, tone) : syllable)),
  );
}

/**
 * Yields sets of four readings that include the correct one, the best set first. A set crosses two
 * tones of two syllables, or has all tones of one, so that no option stands out as the common base.
 */
function* iterateOptionSets(
  syllables: string[],
  positions: TonePosition[],
  confusedTones: ConfusedTones,
): Generator<string[][]> {
  const [first, second] = positions;
  if (first && second) {
    for (const firstTone of confusedTones[first.tone]) {
      for (const secondTone of confusedTones[second.tone]) {
        yield varyTone(syllables, first.index, [first.tone, firstTone]).flatMap((reading) =>
          varyTone(reading, second.index, [second.tone, secondTone]),
        );
      }
    }
  }
  for (const { index } of positions) yield varyTone(syllables, index, FULL_TONES);
}

function getSpokenPinyin(pinyin: string): string {
  return getSpokenSyllables(pinyin).join(' ');
}

/** Rejects options that sandhi makes identical, and a distractor that is Taiwan's reading. */
function hasOneCorrectOption(word: Word, options: string[]): boolean {
  const spokenOptions = options.map(getSpokenPinyin);
  const correctReadings = [word.pinyin, word.taiwan?.pinyin ?? word.pinyin].map(getSpokenPinyin);
  return (
    uniq(spokenOptions).length === options.length &&
    spokenOptions.filter((option) => correctReadings.includes(option)).length === 1
  );
}

/** Creates a tone question. Returns undefined if `word` has no syllable with one correct tone. */
export function createReadingExercise(
  id: string,
  word: Word,
  random: Random,
  confusedTones = CONFUSED_TONES,
): ExerciseOfType<'reading'> | undefined {
  const positions = partition(random.shuffle(getTestablePositions(word)), isToneOneOrFour).flat();
  for (const readings of iterateOptionSets(word.syllables, positions, confusedTones)) {
    const options = readings.map((reading) => reading.join(' '));
    if (!hasOneCorrectOption(word, options)) continue;
    return {
      id,
      type: 'reading',
      category: 'tone',
      wordId: word.id,
      prompt: word.hanzi,
      options: random.shuffle(options),
      answer: word.syllables.join(' '),
      ...getSubjectFields(word),
    };
  }
  return undefined;
}
