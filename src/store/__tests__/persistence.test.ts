import { sumBy } from 'es-toolkit';

import { createSampleProgress, THREE_YEARS_DAY_COUNT } from '@/dev/sampleProgress';
import { NOW_MS } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  createLessonSession,
  FIRST_LESSON,
  flushPromises,
  launchDevice,
  launchSignedInDevice,
  SECOND_LESSON,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { listRecords } from '@/src/domain/progress';
import { listRecordKeys } from '@/src/domain/recordKeys';
import { DAY_MS } from '@/src/domain/timestamp';
import {
  buyPlan,
  gradeCard,
  recordAnswer,
  saveLessonSession,
  unlockExtendedSet,
} from '@/src/store/actions';
import { setDueReminderTimes } from '@/src/store/deviceSlice';
import { selectAttempts, selectDueCards } from '@/src/store/selectors';

test('progress, lesson sessions and device values survive a restart', async () => {
  const device = await launchDevice();
  await device.finishLesson();
  device.dispatch(saveLessonSession(createLessonSession(SECOND_LESSON.id, 3)));
  device.dispatch(unlockExtendedSet('listening'));
  await device.dispatch(buyPlan());
  device.services.billing.isAvailable = false;
  device.dispatch(setDueReminderTimes({ scheduledAtMs: null, lastFiredAtMs: NOW_MS - DAY_MS }));
  const expectedState = device.getState();

  await device.restartApp();

  expect(device.getState()).toEqual(expectedState);
});

test('a launch with nothing to prune or reschedule writes nothing', async () => {
  const device = await launchDevice({ seed: createSampleProgress() });
  await flushPromises();
  const setItem = jest.spyOn(device.keyValueStore, 'setItem');

  await device.restartApp();

  expect(setItem).not.toHaveBeenCalled();
});

test('an answer writes only its session, its attempt and its XP, in that order', async () => {
  const device = await launchDevice({ seed: createSampleProgress({ trackId: 'basics' }) });
  await flushPromises();
  const setItem = jest.spyOn(device.keyValueStore, 'setItem');

  device.dispatch(recordAnswer(CORRECT_ANSWER));
  device.dispatch(saveLessonSession(createLessonSession(FIRST_LESSON.id, 1)));
  await flushPromises();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    'lessonSessions',
    'attempts/2027-01-13',
    'xpByDay',
  ]);
});

describe('a launch 31 days later', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await launchSignedInDevice();
    await device.setOnline(false);
    device.dispatch(recordAnswer({ ...CORRECT_ANSWER, exerciseId: 'expired' }));
    device.dispatch(unlockExtendedSet('listening'));
    jest.setSystemTime(NOW_MS + DAY_MS);
    device.dispatch(recordAnswer({ ...CORRECT_ANSWER, exerciseId: 'retained' }));
    jest.setSystemTime(NOW_MS + 31 * DAY_MS);
    await device.restartApp();
  });

  test('keeps only the attempts of the last 30 days', () => {
    expect(selectAttempts(device.getState())).toMatchObject([{ exerciseId: 'retained' }]);
  });

  test('removes the key of the expired attempts', () => {
    expect([...device.keyValueStore.values.keys()]).not.toContain('attempts/2027-01-13');
  });

  test('takes expired attempts off the queue', () => {
    expect(device.getState().sync.queue.filter((key) => key.startsWith('attempts:'))).toHaveLength(
      1,
    );
  });

  test('drops past unlocks', () => {
    expect(device.getState().progress.profile?.extendedUnlocks).toEqual([]);
  });
});

describe('after three years of 40 attempts a day, with nearly every record queued', () => {
  const progress = createSampleProgress({ nowMs: NOW_MS, dayCount: THREE_YEARS_DAY_COUNT });
  let device: TestDevice;

  async function measureWrittenBytes(changeState: () => void) {
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');
    changeState();
    await flushPromises();
    expect(setItem).toHaveBeenCalled();
    return sumBy(setItem.mock.calls, ([, value]) => Buffer.byteLength(value));
  }

  beforeEach(async () => {
    const syncQueue = listRecordKeys(listRecords(progress)).filter(
      (key) => key !== 'xpByDay:2027-01-13',
    );
    device = await launchDevice({ seed: { ...progress, syncQueue, ownerUserId: 'user-1' } });
  });

  test('the progress loads whole', () => {
    expect(device.getState().progress).toEqual(progress);
  });

  test('no value exceeds 500 KB', () => {
    const byteCounts = [...device.keyValueStore.values.values()].map((value) =>
      Buffer.byteLength(value),
    );

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(500_000);
  });

  test('an answer writes at most 100 KB', async () => {
    const byteCount = await measureWrittenBytes(() => {
      device.dispatch(saveLessonSession(createLessonSession(FIRST_LESSON.id, 1)));
      device.dispatch(recordAnswer(CORRECT_ANSWER));
    });

    expect(byteCount).toBeLessThanOrEqual(100_000);
  });

  test('a grade writes at most 100 KB', async () => {
    const { wordId } = selectDueCards(device.getState(), NOW_MS)[0]!;

    const byteCount = await measureWrittenBytes(() =>
      device.dispatch(gradeCard({ wordId, grade: 'good' })),
    );

    expect(byteCount).toBeLessThanOrEqual(100_000);
  });
});

test('close leaves no timer and no live connection', async () => {
  const device = await launchSignedInDevice();
  device.keyValueStore.limitWrites(0);
  await device.finishLesson();

  await device.close();

  expect(jest.getTimerCount()).toBe(0);
  expect(device.server.getSubscriptionCount()).toBe(0);
});
