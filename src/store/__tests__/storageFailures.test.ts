import { createSampleProgress } from '@/dev/sampleProgress';
import { TODAY } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  createLessonSession,
  FIRST_LESSON,
  launchDevice,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { completeLesson, recordAnswer, saveLessonSession } from '@/src/store/actions';
import { WRITE_RETRY_DELAY_MS } from '@/src/store/persistence';
import {
  selectCards,
  selectDayXp,
  selectHasUnreadableData,
  selectIsWriteFailing,
  selectLessonSession,
} from '@/src/store/selectors';

let device: TestDevice;

test('a failed read rejects the launch and overwrites nothing', async () => {
  device = await launchDevice({ seed: createSampleProgress() });
  const expectedValues = new Map(device.keyValueStore.values);
  jest.spyOn(device.keyValueStore, 'multiGet').mockRejectedValue(new Error('disk I/O error'));

  await expect(device.restartApp()).rejects.toThrow('disk I/O error');
  expect(device.keyValueStore.values).toEqual(expectedValues);
});

describe.each([
  ['truncated', '{"2027-01-12":1'],
  ['empty', ''],
  ['mistyped', '{"2027-01-12":"120"}'],
])('with one %s value', (_, invalidJson) => {
  beforeEach(async () => {
    device = await launchDevice({ seed: createSampleProgress() });
    device.keyValueStore.values.set('xpByDay', invalidJson);
    await device.restartApp();
  });

  test('the other keys load', () => {
    expect(device.getState().progress).toEqual({ ...createSampleProgress(), xpByDay: {} });
  });

  test('a backup of the value outlasts new writes', async () => {
    await device.finishLesson();

    expect(device.keyValueStore.values.get(`backup/${Date.now()}/xpByDay`)).toBe(invalidJson);
  });

  test('the learner is told at that launch only', async () => {
    expect(selectHasUnreadableData(device.getState())).toBe(true);

    await device.restartApp();

    expect(selectHasUnreadableData(device.getState())).toBe(false);
  });
});

describe('when writes are rejected', () => {
  async function allowWrites() {
    device.keyValueStore.limitWrites(Infinity);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  }

  beforeEach(async () => {
    device = await launchDevice();
    device.keyValueStore.limitWrites(1);
    await device.finishLesson();
  });

  test('the learner is told until a retry succeeds', async () => {
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(selectIsWriteFailing(device.getState())).toBe(true);

    await allowWrites();

    expect(selectIsWriteFailing(device.getState())).toBe(false);
  });

  test('the retry saves everything', async () => {
    const expectedProgress = device.getState().progress;

    await allowWrites();
    await device.restartApp();

    expect(device.getState().progress).toEqual(expectedProgress);
  });
});

describe.each([0, 1, 2, 3, 4, 5])('when the app is killed after %i writes', (writeCount) => {
  const lessonId = FIRST_LESSON.id;

  function answerIfUnanswered() {
    if (selectLessonSession(device.getState(), lessonId)?.outcomes.length) return;
    device.dispatch(saveLessonSession(createLessonSession(lessonId, 1)));
    device.dispatch(recordAnswer(CORRECT_ANSWER));
  }

  function completeIfResumable() {
    if (!selectLessonSession(device.getState(), lessonId)) return;
    device.dispatch(completeLesson({ lessonId, accuracy: 1 }));
  }

  async function runBeforeAndAfterKill(runStep: () => void) {
    device = await launchDevice({
      seed: { lessonSessions: { [lessonId]: createLessonSession(lessonId, 0) } },
    });
    device.keyValueStore.limitWrites(writeCount);
    runStep();
    await device.restartApp();
    runStep();
  }

  test('an answer does not earn its XP twice', async () => {
    await runBeforeAndAfterKill(answerIfUnanswered);

    expect(selectDayXp(device.getState(), TODAY)).toBeLessThanOrEqual(10);
  });

  test('a lesson does not earn its bonus twice', async () => {
    await runBeforeAndAfterKill(completeIfResumable);

    expect(selectDayXp(device.getState(), TODAY)).toBeLessThanOrEqual(30);
  });

  test('a lesson still ends with all its cards', async () => {
    await runBeforeAndAfterKill(completeIfResumable);

    expect(selectCards(device.getState())).toHaveLength(FIRST_LESSON.wordIds.length);
  });
});
