import { createSampleProgress, THREE_YEARS_DAY_COUNT } from '@/dev/sampleProgress';
import { NOW_MS, TODAY } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  FIRST_LESSON,
  FIRST_WORD_ID,
  flushPromises,
  launchSignedInDevice,
  listLessonIds,
  readAccount,
  type TestDevice,
} from '@/dev/testing/testDevice';
import {
  appBackgrounded,
  appForegrounded,
  completeDrill,
  finishReviewRound,
  gradeCard,
  recordAnswer,
  syncNow,
  undoLastGrade,
} from '@/src/store/actions';
import { selectCard, selectSyncStatus } from '@/src/store/selectors';

let device: TestDevice;
let otherDevice: TestDevice;

beforeEach(async () => {
  device = await launchSignedInDevice();
  otherDevice = await launchSignedInDevice({ server: device.server });
});

test('an answer waits in the queue for a trigger', async () => {
  device.dispatch(recordAnswer(CORRECT_ANSWER));
  await flushPromises();

  expect(selectSyncStatus(device.getState())).toBe('pending');
});

test.each<[string, () => unknown]>([
  ['a drill ends', () => device.dispatch(completeDrill())],
  ['a review round ends', () => device.dispatch(finishReviewRound())],
  ['the app leaves the foreground', () => device.dispatch(appBackgrounded())],
  ['the learner asks', () => device.dispatch(syncNow())],
  ['the app launches', () => device.restartApp()],
])('the queue is pushed when %s', async (_, runTrigger) => {
  device.dispatch(recordAnswer(CORRECT_ANSWER));

  await runTrigger();
  await flushPromises();

  expect((await readAccount(device.server)).xpByDay).toEqual({ [TODAY]: 10 });
});

test('an offline queue survives a restart and is pushed on reconnecting', async () => {
  await device.setOnline(false);
  await device.finishLesson();
  await device.restartApp();
  expect(selectSyncStatus(device.getState())).toBe('offline');

  await device.setOnline(true);

  expect(listLessonIds(await readAccount(device.server))).toEqual([FIRST_LESSON.id]);
});

test('a lesson of another device arrives by live update', async () => {
  await otherDevice.finishLesson();

  expect(listLessonIds(device.getState().progress)).toEqual([FIRST_LESSON.id]);
});

test('a device in the background catches up only on returning', async () => {
  device.dispatch(appBackgrounded());
  await otherDevice.finishLesson();
  expect(listLessonIds(device.getState().progress)).toEqual([]);

  device.dispatch(appForegrounded());
  await flushPromises();

  expect(listLessonIds(device.getState().progress)).toEqual([FIRST_LESSON.id]);
});

test('a launch shows local progress without waiting for the server', async () => {
  await device.finishLesson();
  device.server.setDelay(10_000);

  await device.restartApp();

  expect(selectSyncStatus(device.getState())).toBe('syncing');
  expect(listLessonIds(device.getState().progress)).toEqual([FIRST_LESSON.id]);
});

describe('while a grade can be undone', () => {
  beforeEach(() => device.finishLesson());

  test('it is not pushed', async () => {
    device.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'good' }));

    await device.dispatch(syncNow());

    expect((await readAccount(device.server)).cards[FIRST_WORD_ID]?.state).toBe('new');
  });

  test('a pull in flight is repeated later, so that undo cannot erase its records', async () => {
    device.dispatch(appBackgrounded());
    otherDevice.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'easy' }));
    otherDevice.dispatch(finishReviewRound());
    await flushPromises();
    await otherDevice.close();
    device.server.setDelay(100);
    device.dispatch(appForegrounded());
    await flushPromises();

    device.dispatch(gradeCard({ wordId: FIRST_WORD_ID, grade: 'again' }));
    await jest.runAllTimersAsync();
    device.dispatch(undoLastGrade());
    device.dispatch(finishReviewRound());
    await jest.runAllTimersAsync();

    expect(selectCard(device.getState(), FIRST_WORD_ID)?.intervalDays).toBe(3.25);
  });
});

describe('requests', () => {
  const spyOnRequests = () => ({
    pullChanges: jest.spyOn(device.services.api, 'pullChanges'),
    pushChanges: jest.spyOn(device.services.api, 'pushChanges'),
  });

  test('a launch with nothing new makes one pull and no push', async () => {
    await device.finishLesson();
    const { pullChanges, pushChanges } = spyOnRequests();

    await device.restartApp();
    device.dispatch(appForegrounded());
    await device.setOnline(true);

    expect(pullChanges).toHaveBeenCalledTimes(1);
    expect(pushChanges).not.toHaveBeenCalled();
  });

  test('a lesson makes one push and no pull', async () => {
    const { pullChanges, pushChanges } = spyOnRequests();

    await device.finishLesson();

    expect(pushChanges).toHaveBeenCalledTimes(1);
    expect(pullChanges).not.toHaveBeenCalled();
  });

  test.each([
    ['for a new learner', {}],
    ['after three years', createSampleProgress({ nowMs: NOW_MS, dayCount: THREE_YEARS_DAY_COUNT })],
  ])('the push after one lesson is at most 10 KB %s', async (_, seed) => {
    device = await launchSignedInDevice({ seed });
    const { pushChanges } = spyOnRequests();

    await device.finishLesson();

    const [, request] = pushChanges.mock.calls[0]!;
    expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThanOrEqual(10_000);
  });
});
