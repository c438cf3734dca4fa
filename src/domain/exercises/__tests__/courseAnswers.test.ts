import { getLessonOutlines } from '@/src/data/catalog';
import { getExercises, getLesson } from '@/src/data/packs';
import { TRACK_IDS } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { isCorrectResponse } from '@/src/domain/exercises/grading';
import { calculateAccuracy, isRunComplete } from '@/src/domain/exercises/session';

const lessons = TRACK_IDS.flatMap(getLessonOutlines).map(({ id }) => getLesson(id));

/** Answers from what the lesson teaches and the options on screen, without reading `answer`. */
function solveExercise(exercise: Exercise): string[] {
  switch (exercise.type) {
    case 'match':
      return exercise.pairExpressions.flatMap(({ meaningVi }) =>
        exercise.options.filter((option) => option === meaningVi),
      );
    case 'fillBlank':
      return exercise.options.filter(
        (option) => option === exercise.tokens[exercise.blankIndex]?.hanzi,
      );
    case 'reading': {
      const getLetters = (pinyin: string) => pinyin.replace(/\P{L}/gu, '').toLowerCase();
      return exercise.options.filter(
        (option) => getLetters(option) === getLetters(exercise.subject.pinyin),
      );
    }
    case 'order':
      return arrangeTiles(exercise.subject.hanzi.replace(/\p{P}/gu, ''), exercise.options) ?? [];
    default:
      return exercise.options.filter((option) => option === exercise.subject.meaningVi);
  }
}

function arrangeTiles(text: string, tiles: string[]): string[] | undefined {
  if (text === '') return [];
  for (const [index, tile] of tiles.entries()) {
    const rest =
      text.startsWith(tile) && arrangeTiles(text.slice(tile.length), tiles.toSpliced(index, 1));
    if (rest) return [tile, ...rest];
  }
}

test.each(lessons)('$id plays to a 100% summary', (lesson) => {
  const exercises = getExercises(lesson);

  const outcomes = exercises.map((exercise) =>
    isCorrectResponse(exercise, solveExercise(exercise)) ? 'correct' : 'wrong',
  );

  expect(calculateAccuracy(exercises.length, outcomes)).toBe(1);
  expect(isRunComplete(exercises.length, outcomes)).toBe(true);
});
