import { partition, uniq } from 'es-toolkit';

import type { Word } from '@/src/domain/course';
import { createChoiceExercise } from '@/src/domain/exercises/choiceExercise';
import type { Category, Exercise } from '@/src/domain/exercises/exercise';
import { createMatchExercise, MAX_PAIR_COUNT } from '@/src/domain/exercises/matchExercise';
import { createReadingExercise } from '@/src/domain/exercises/readingExercise';
import { isSentenceExercise, shuffleOptions } from '@/src/domain/exercises/shuffleOptions';
import { createRandom, type Random } from '@/src/domain/random';

export type DrillParameters = {
  /** The learned words, which the drill tests. */
  words: readonly Word[];
  /** The words that may appear as wrong options. */
  distractorWords: readonly Word[];
  /** The exercises of finished lessons. The drill reuses those on whole sentences. */
  authoredExercises: readonly Exercise[];
  categories: readonly Category[];
  weakWordIds: Iterable<string>;
  exerciseCount: number;
  seed: string;
};

const WEAK_ITEMS_PER_OTHER_ITEM = 2;
const MEANINGS_PER_MATCH = 3;
const WORDS_PER_SENTENCE = 2;

/** Yields `ratio` items of `primary` for each item of `secondary`, until both are exhausted. */
function* interleaveItems<Item>(
  primary: Iterable<Item>,
  secondary: IterableIterator<Item>,
  ratio: number,
) {
  let primaryCount = 0;
  for (const item of primary) {
    yield item;
    primaryCount += 1;
    if (primaryCount % ratio !== 0) continue;
    const next = secondary.next();
    if (!next.done) yield next.value;
  }
  yield* secondary;
}

function prioritizeWeak<Item>(
  items: readonly Item[],
  isWeak: (item: Item) => boolean,
  random: Random,
): Item[] {
  const [weakItems, otherItems] = partition(random.shuffle(items), isWeak);
  return [...interleaveItems(weakItems, otherItems.values(), WEAK_ITEMS_PER_OTHER_ITEM)];
}

/** Creates a lazy sequence of exercises per category, so that only the used ones are built. */
function createExerciseSources(
  { words, distractorWords, authoredExercises, weakWordIds }: DrillParameters,
  random: Random,
): Record<Category, Iterator<Exercise>> {
  const weakIds = new Set<string | undefined>(weakWordIds);
  const wordQueue = prioritizeWeak(words, (word) => weakIds.has(word.id), random);
  const testedWords = new Set<Word>();

  /** Yields each word once, and defers those that another category has already tested. */
  function* iterateWords() {
    const deferredWords: Word[] = [];
    for (const word of wordQueue) {
      if (testedWords.has(word)) {
        deferredWords.push(word);
      } else {
        testedWords.add(word);
        yield word;
      }
    }
    yield* deferredWords;
  }

  function* generateWordExercises(type: 'meaning' | 'listening' | 'reading'): Generator<Exercise> {
    for (const subject of iterateWords()) {
      const id = `drill-${type}-${subject.id}`;
      const exercise =
        type === 'reading'
          ? createReadingExercise(id, subject, random)
          : createChoiceExercise({ id, type, subject, distractorPool: distractorWords }, random);
      if (exercise) yield exercise;
    }
  }

  function* generateMatches(): Generator<Exercise> {
    const remainingWords = random.shuffle(words);
    for (let matchNumber = 1; remainingWords.length > 0; matchNumber++) {
      const pairWords = remainingWords.splice(-MAX_PAIR_COUNT);
      const exercise = createMatchExercise(`drill-match-${matchNumber}`, pairWords, random);
      if (exercise) yield exercise;
    }
  }

  function* generateSentenceExercises(category: Category): Generator<Exercise> {
    const exercises = authoredExercises
      .filter((exercise) => exercise.category === category)
      .filter(isSentenceExercise);
    for (const exercise of prioritizeWeak(exercises, ({ wordId }) => weakIds.has(wordId), random)) {
      yield shuffleOptions(exercise, random);
    }
  }

  return {
    vocab: interleaveItems(generateWordExercises('meaning'), generateMatches(), MEANINGS_PER_MATCH),
    listening: interleaveItems(
      generateWordExercises('listening'),
      generateSentenceExercises('listening'),
      WORDS_PER_SENTENCE,
    ),
    tone: generateWordExercises('reading'),
    grammar: generateSentenceExercises('grammar'),
    wordOrder: generateSentenceExercises('wordOrder'),
  };
}

/**
 * Generates a drill that takes `categories` in turn and repeats no exercise. It is shorter than
 * `exerciseCount` when the material runs out. Equal parameters give an equal drill.
 */
export function generateDrill(parameters: DrillParameters): Exercise[] {
  const random = createRandom(parameters.seed);
  const sources = createExerciseSources(parameters, random);
  const categoryQueue = random.shuffle(uniq(parameters.categories));
  const exercises: Exercise[] = [];

  while (exercises.length < parameters.exerciseCount) {
    const category = categoryQueue.shift();
    if (!category) break;
    const next = sources[category].next();
    if (next.done) continue;
    exercises.push(next.value);
    categoryQueue.push(category);
  }
  return exercises;
}
