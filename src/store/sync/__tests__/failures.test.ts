import { createSampleProgress } from '@/dev/sampleProgress';
import { TODAY } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  FIRST_LESSON,
  flushPromises,
  launchSignedInDevice,
  listLessonIds,
  readAccount,
  SECOND_LESSON,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { createProgress } from '@/src/domain/progress';
import { ApiError } from '@/src/services/api/apiError';
import { appBackgrounded, deleteAccount, recordAnswer } from '@/src/store/actions';
import {
  selectAttempts,
  selectHasUnsyncedChanges,
  selectIsNotSynced,
  selectIsSessionExpired,
  selectSyncStatus,
} from '@/src/store/selectors';

let device: TestDevice;

async function finishDelayedRequests() {
  await jest.runAllTimersAsync();
  device.server.setDelay(0);
}

beforeEach(async () => {
  device = await launchSignedInDevice();
});

describe.each(['network', 'internal_error', 'invalid_response', 'lost_response'] as const)(
  'when every request ends in %s',
  (failure) => {
    beforeEach(async () => {
      device.server.setFailure(failure);
      await device.finishLesson();
    });

    test('the changes show as not synced', () => {
      expect(selectIsNotSynced(device.getState())).toBe(true);
    });

    test('the next trigger delivers them with nothing lost or doubled', async () => {
      const expectedProgress = device.getState().progress;
      device.server.setFailure(null);

      device.dispatch(appBackgrounded());
      await flushPromises();

      expect(await readAccount(device.server)).toEqual(expectedProgress);
      expect(selectSyncStatus(device.getState())).toBe('synced');
    });
  },
);

test('a push that always conflicts ends as a failure', async () => {
  jest
    .spyOn(device.services.api, 'pushChanges')
    .mockRejectedValue(new ApiError('stale_revision', 'baseRevision is stale'));

  await device.finishLesson();

  expect(selectSyncStatus(device.getState())).toBe('failed');
});

test('two devices that push at once converge', async () => {
  const otherDevice = await launchSignedInDevice({ server: device.server });
  device.server.setDelay(100);

  await device.finishLesson(FIRST_LESSON);
  await otherDevice.finishLesson(SECOND_LESSON);
  await finishDelayedRequests();

  expect(listLessonIds(device.getState().progress)).toEqual([FIRST_LESSON.id, SECOND_LESSON.id]);
  expect(otherDevice.getState().progress).toEqual(device.getState().progress);
});

test('a record that changes while its push is in flight is sent again', async () => {
  device.server.setDelay(100);
  await device.finishLesson();

  device.dispatch(recordAnswer(CORRECT_ANSWER));
  await finishDelayedRequests();

  expect((await readAccount(device.server)).xpByDay).toEqual({ [TODAY]: 140 });
});

test('more records than one push may carry are sent in batches', async () => {
  const progress = createSampleProgress({ scale: 5 });

  device = await launchSignedInDevice({ seed: progress });

  expect(Object.keys(progress.attempts).length).toBeGreaterThan(5_000);
  expect(await readAccount(device.server)).toEqual(progress);
});

describe('when the server rejects one record', () => {
  beforeEach(async () => {
    device.dispatch(recordAnswer({ ...CORRECT_ANSWER, selectedAnswer: 'a'.repeat(201) }));
    await device.finishLesson();
  });

  test('the rest is sent', async () => {
    expect(Object.keys((await readAccount(device.server)).attempts)).toHaveLength(10);
  });

  test('the record leaves the queue but stays on the device', () => {
    expect(selectSyncStatus(device.getState())).toBe('synced');
    expect(selectAttempts(device.getState())).toHaveLength(11);
  });
});

test('a revoked live connection signs the device out', async () => {
  device.server.revokeAllSessions();
  await flushPromises();

  expect(selectIsSessionExpired(device.getState())).toBe(true);
});

describe('a push after another device deleted the account', () => {
  beforeEach(async () => {
    // In the background there is no live connection, so the push is the first to get the 401.
    device.dispatch(appBackgrounded());
    const otherDevice = await launchSignedInDevice({ server: device.server });
    await otherDevice.dispatch(deleteAccount());
    await device.finishLesson();
  });

  test('signs out of sync and keeps the local progress', () => {
    expect(selectSyncStatus(device.getState())).toBe('signedOut');
    expect(listLessonIds(device.getState().progress)).toEqual([FIRST_LESSON.id]);
  });

  test('brings no record back', async () => {
    expect(await readAccount(device.server)).toEqual(createProgress());
  });
});

test('after a 401, progress counts as unsynced, since the account may be gone', async () => {
  await device.finishLesson();

  device.server.revokeAllSessions();

  expect(selectHasUnsyncedChanges(device.getState())).toBe(true);
});
