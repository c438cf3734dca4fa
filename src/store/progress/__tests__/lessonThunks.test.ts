import { createSampleProgress, THREE_YEARS_DAY_COUNT } from '@/dev/sampleProgress';
import { NOW_MS, TODAY } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  createLessonSession,
  FIRST_LESSON,
  FIRST_WORD_ID,
  launchDevice,
  SECOND_LESSON,
  type TestDevice,
} from '@/dev/testing/testDevice';
import {
  completeDrill,
  completeLesson,
  gradeCard,
  recordAnswer,
  saveLessonSession,
} from '@/src/store/actions';
import {
  selectAttempts,
  selectCard,
  selectDayXp,
  selectDueCards,
  selectLessonProgress,
  selectLessonSession,
  selectNextLesson,
} from '@/src/store/selectors';

const lessonId = FIRST_LESSON.id;
let device: TestDevice;

beforeEach(async () => {
  device = await launchDevice();
});

describe('recordAnswer', () => {
  test('adds the XP of first tries and retries to today', () => {
    device.dispatch(recordAnswer(CORRECT_ANSWER));
    device.dispatch(recordAnswer({ ...CORRECT_ANSWER, isRetry: true }));

    expect(selectDayXp(device.getState(), TODAY)).toBe(15);
  });

  test('records an attempt for the first try only', () => {
    device.dispatch(recordAnswer({ ...CORRECT_ANSWER, correct: false }));
    device.dispatch(recordAnswer({ ...CORRECT_ANSWER, isRetry: true }));

    expect(selectAttempts(device.getState())).toMatchObject([
      { correct: false, wordId: FIRST_WORD_ID },
    ]);
  });
});

describe('saveLessonSession', () => {
  test('marks a new lesson as in progress', () => {
    device.dispatch(saveLessonSession(createLessonSession(lessonId, 0)));

    expect(selectLessonProgress(device.getState())[lessonId]?.status).toBe('inProgress');
  });

  test('leaves a replayed lesson done', async () => {
    await device.finishLesson();

    device.dispatch(saveLessonSession(createLessonSession(lessonId, 0)));

    expect(selectLessonProgress(device.getState())[lessonId]?.status).toBe('done');
  });
});

describe('completeLesson', () => {
  test('adds the bonus to the XP of the answers', async () => {
    await device.finishLesson();

    expect(selectDayXp(device.getState(), TODAY)).toBe(130);
  });

  test('makes each word of the lesson a due card', async () => {
    await device.finishLesson();

    const dueWordIds = selectDueCards(device.getState(), NOW_MS).map(({ wordId }) => wordId);
    expect(dueWordIds).toEqual(FIRST_LESSON.wordIds);
  });

  test('drops the session', async () => {
    await device.finishLesson();

    expect(selectLessonSession(device.getState(), lessonId)).toBeUndefined();
  });

  test('keeps a reviewed card on a replay', async () => {
    await device.finishLesson();
    device.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'good' }));

    await device.finishLesson();

    expect(selectCard(device.getState(), FIRST_WORD_ID)?.reps).toBe(1);
  });

  test('keeps the best accuracy on a worse replay', () => {
    device.dispatch(completeLesson({ lessonId, accuracy: 0.8 }));
    device.dispatch(completeLesson({ lessonId, accuracy: 0.5 }));

    expect(selectLessonProgress(device.getState())[lessonId]?.bestAccuracy).toBe(0.8);
  });

  test('does not count a lesson of skipped exercises as perfect', () => {
    expect(device.dispatch(completeLesson({ lessonId, accuracy: null }))).toMatchObject({
      bonusXp: 20,
      newBadges: [{ id: 'lessons-1' }],
    });
  });

  test('announces a badge that an answer earned during the lesson', async () => {
    device = await launchDevice({ seed: { xpByDay: { '2027-01-11': 10, '2027-01-12': 10 } } });

    const { newBadges } = await device.finishLesson();

    expect(newBadges.map(({ id }) => id)).toEqual(['streak-3', 'lessons-1', 'perfect-1']);
  });

  test('announces each badge once', async () => {
    await device.finishLesson();

    expect(await device.finishLesson()).toMatchObject({ newBadges: [] });
  });
});

test('a drill earns no completion bonus', () => {
  device.dispatch(recordAnswer(CORRECT_ANSWER));
  device.dispatch(completeDrill());

  expect(selectDayXp(device.getState(), TODAY)).toBe(10);
});

describe('the next lesson', () => {
  test('follows the finished one', async () => {
    await device.finishLesson(FIRST_LESSON);

    expect(selectNextLesson(device.getState())).toBe(SECOND_LESSON);
  });

  test('is a skipped lesson before a finished one', async () => {
    await device.finishLesson(SECOND_LESSON);

    expect(selectNextLesson(device.getState())).toBe(FIRST_LESSON);
  });

  test('is undefined in a finished track', async () => {
    device = await launchDevice({
      seed: createSampleProgress({ dayCount: THREE_YEARS_DAY_COUNT }),
    });

    expect(selectNextLesson(device.getState())).toBeUndefined();
  });
});
