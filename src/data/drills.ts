import { findLessonOutline, findWordTrackId } from '@/src/data/catalog';
import { getExercises, getLesson, getWord, getWords } from '@/src/data/packs';
import { getWeakWordIds } from '@/src/domain/attempts';
import type { Word } from '@/src/domain/course';
import { generateDrill } from '@/src/domain/exercises/drill';
import type { Category, Exercise } from '@/src/domain/exercises/exercise';
import { getSetKey, SET_DEFINITIONS, type SetId } from '@/src/domain/extendedSets';
import type { LocalDate } from '@/src/domain/localDate';
import type { Progress } from '@/src/domain/progress';

const CATEGORY_EXERCISE_COUNT = 10;
const MIN_DISTRACTOR_POOL_SIZE = 24;

/** Prefers learned words, since a learner can rule out an option that they have never seen. */
function getDistractorWords(learnedWords: Word[]): Word[] {
  const [firstWord] = learnedWords;
  if (!firstWord || learnedWords.length >= MIN_DISTRACTOR_POOL_SIZE) return learnedWords;
  return getWords(firstWord.trackId);
}

/** Sorts the IDs, because the order of the records changes with a restart or a sync. */
function getLearnedMaterial({ cards, lessonProgress }: Progress) {
  const words = Object.keys(cards).filter(findWordTrackId).sort().map(getWord);
  const authoredExercises = Object.values(lessonProgress)
    .filter(({ lessonId, status }) => status === 'done' && findLessonOutline(lessonId))
    .map(({ lessonId }) => lessonId)
    .sort()
    .flatMap((lessonId) => getExercises(getLesson(lessonId)));
  return { words, distractorWords: getDistractorWords(words), authoredExercises };
}

/** Generates a drill that favours the words last answered wrongly. It changes with each attempt. */
export function generateCategoryDrill(
  progress: Progress,
  category: Category,
  today: LocalDate,
): Exercise[] {
  const attempts = Object.values(progress.attempts);
  return generateDrill({
    ...getLearnedMaterial(progress),
    categories: [category],
    weakWordIds: getWeakWordIds(attempts, category),
    exerciseCount: CATEGORY_EXERCISE_COUNT,
    seed: `${today}-${category}-${attempts.length}`,
  });
}

/** Generates an extended set. It stays the same all day, unless more words are learned. */
export function generateExtendedSet(
  progress: Progress,
  setId: SetId,
  today: LocalDate,
): Exercise[] {
  const setKey = getSetKey(setId, today);
  const exercises = generateDrill({
    ...getLearnedMaterial(progress),
    ...SET_DEFINITIONS[setId],
    weakWordIds: [],
    seed: setKey,
  });
  return exercises.map((exercise, index) => ({ ...exercise, id: `${setKey}-${index + 1}` }));
}
