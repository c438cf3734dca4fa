import { delay } from 'es-toolkit';

import {
  FIRST_LESSON,
  flushPromises,
  launchDevice,
  launchSignedInDevice,
  listLessonIds,
  readAccount,
  SECOND_LESSON,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { cancelSignIn, resetDevice, resolveOwnerConflict, signOut } from '@/src/store/actions';
import {
  selectHasOwnerConflict,
  selectHasUnsyncedChanges,
  selectIsOnboarded,
  selectIsSignedIn,
} from '@/src/store/selectors';

const OTHER_EMAIL = 'minh@example.com';
let device: TestDevice;

// The phone holds the first lesson, of a signed-out account. The other account has the second.
beforeEach(async () => {
  device = await launchSignedInDevice();
  await device.finishLesson(FIRST_LESSON);
  await device.dispatch(signOut());

  const otherDevice = await launchDevice({
    server: device.server,
    seed: { settings: { activeTrackId: 'qc' } },
  });
  await otherDevice.finishLesson(SECOND_LESSON);
  await otherDevice.signIn(OTHER_EMAIL);
});

test('the same account signs in again without a question', async () => {
  await device.signIn();

  expect(selectIsSignedIn(device.getState())).toBe(true);
});

test('another account gets a question before it is signed in', async () => {
  await device.signIn(OTHER_EMAIL);

  expect(selectHasOwnerConflict(device.getState())).toBe(true);
  expect(selectIsSignedIn(device.getState())).toBe(false);
});

test('study after the sign-out counts as unsynced', async () => {
  expect(selectHasUnsyncedChanges(device.getState())).toBe(false);

  await device.finishLesson();

  expect(selectHasUnsyncedChanges(device.getState())).toBe(true);
});

test('"replace" leaves exactly the progress of the other account', async () => {
  const expectedProgress = await readAccount(device.server, OTHER_EMAIL);
  await device.signIn(OTHER_EMAIL);

  await device.dispatch(resolveOwnerConflict('replace'));
  await device.restartApp();

  expect(device.getState().progress).toEqual(expectedProgress);
});

test('"replace" does not reopen onboarding while the pull is pending', async () => {
  await device.signIn(OTHER_EMAIL);
  device.server.setFailure('network');

  await device.dispatch(resolveOwnerConflict('replace'));

  expect(selectIsOnboarded(device.getState())).toBe(true);
});

test('"merge" adds the local progress to the other account', async () => {
  await device.signIn(OTHER_EMAIL);

  await device.dispatch(resolveOwnerConflict('merge'));
  await flushPromises();

  expect(listLessonIds(await readAccount(device.server, OTHER_EMAIL))).toEqual([
    FIRST_LESSON.id,
    SECOND_LESSON.id,
  ]);
});

test('cancelling changes nothing', async () => {
  const expectedState = device.getState();
  await device.signIn(OTHER_EMAIL);

  device.dispatch(cancelSignIn());

  expect(device.getState()).toEqual(expectedState);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'a kill after %i writes of "replace" leaks nothing into the other account',
  async (writeCount) => {
    const expectedProgress = await readAccount(device.server, OTHER_EMAIL);
    await device.signIn(OTHER_EMAIL);
    device.keyValueStore.limitWrites(writeCount);

    await device.dispatch(resolveOwnerConflict('replace'));
    await device.restartApp();

    expect(await readAccount(device.server, OTHER_EMAIL)).toEqual(expectedProgress);
  },
);

test('a slow response for an earlier sign-in is discarded', async () => {
  jest.spyOn(device.services.api, 'pullChanges').mockImplementationOnce(async (...request) => {
    const response = await device.server.createClient().pullChanges(...request);
    await delay(1_000);
    return response;
  });
  await device.signIn();
  await device.dispatch(resetDevice({ discardUnsynced: true }));
  await device.signIn(OTHER_EMAIL);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(listLessonIds(device.getState().progress)).toEqual([SECOND_LESSON.id]);
});
