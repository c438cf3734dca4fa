import { getTestLesson } from '@/dev/testing/testLesson';
import { DISTINCT_WORDS } from '@/src/domain/exercises/__tests__/testWords';
import { generateLessonExercises } from '@/src/domain/exercises/lessonExercises';

const { lines } = getTestLesson('cnc').dialogue;
const words = DISTINCT_WORDS.slice(0, 8);
const exercises = generateLessonExercises({
  lessonId: 'lesson',
  words,
  unitWords: DISTINCT_WORDS,
  lines,
  fillBlanks: [],
  orders: [],
});

test('each exercise ID names a slot of the lesson', () => {
  expect(exercises.map(({ id }) => id)).toEqual([
    'lesson-meaning-1',
    'lesson-listening-1',
    'lesson-reading-1',
    'lesson-match-1',
    'lesson-listening-2',
    'lesson-listening-3',
  ]);
});

test('the exercises test every word of the lesson', () => {
  const testedHanzi = exercises.flatMap((exercise) =>
    exercise.type === 'match' ? exercise.pairs.map(([hanzi]) => hanzi) : exercise.prompt,
  );

  expect(testedHanzi).toEqual(expect.arrayContaining(words.map(({ hanzi }) => hanzi)));
});

test('the sentence to listen to is a line that is said to the learner', () => {
  const line = lines.find(({ hanzi }) => hanzi === exercises.at(-1)?.prompt);

  expect(line?.isLearner).toBe(false);
});
