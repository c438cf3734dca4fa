import { omit, range } from 'es-toolkit';

import { createSampleProgress } from '@/dev/sampleProgress';
import { TODAY } from '@/dev/testing/testClock';
import {
  EMAIL,
  FIRST_LESSON,
  flushPromises,
  launchSignedInDevice,
  readAccount,
} from '@/dev/testing/testDevice';
import { ApiError } from '@/src/services/api/apiError';
import {
  completeOnboarding,
  requestSignInCode,
  signOut,
  verifySignInCode,
} from '@/src/store/actions';

test.each([
  'profile',
  'xpByDay',
  'lessonProgress',
  'cards/basics',
  'attempts/2027-01-12',
  'syncCursor',
  'ownerUserId',
])('a truncated %s is restored from the account, even after an offline lesson', async (key) => {
  const progress = createSampleProgress({ trackId: 'basics' });
  const device = await launchSignedInDevice({ seed: progress });
  await device.setOnline(false);
  device.keyValueStore.values.set(key, device.keyValueStore.values.get(key)!.slice(0, -1));
  await device.restartApp();

  device.dispatch(completeOnboarding({ activeTrackId: 'cnc' }));
  await device.finishLesson(FIRST_LESSON);
  await device.setOnline(true);

  const accountProgress = await readAccount(device.server);
  expect(device.getState().progress).toEqual(accountProgress);
  expect(accountProgress).toMatchObject({
    ...progress,
    xpByDay: omit(progress.xpByDay, [TODAY]),
    lessonProgress: { ...progress.lessonProgress, [FIRST_LESSON.id]: { bestAccuracy: 1 } },
  });
});

test('records that a truncated queue had listed are still pushed', async () => {
  const device = await launchSignedInDevice();
  await device.setOnline(false);
  await device.finishLesson();
  for (const key of device.keyValueStore.values.keys()) {
    if (key.startsWith('syncQueue/')) device.keyValueStore.values.set(key, '[');
  }
  await device.restartApp();

  await device.setOnline(true);

  expect(await readAccount(device.server)).toEqual(device.getState().progress);
});

// A lesson takes at most 15 writes: 10 queue partitions and 5 record keys.
describe.each(range(16))('when the app is killed after %i writes', (writeCount) => {
  test('every stored record of a lesson reaches the account', async () => {
    const device = await launchSignedInDevice();
    await device.setOnline(false);
    device.keyValueStore.limitWrites(writeCount);
    await device.finishLesson();

    await device.restartApp();
    await device.setOnline(true);

    expect(await readAccount(device.server)).toEqual(device.getState().progress);
  });

  test('a second sign-in leaves no record of the signed-out period unqueued', async () => {
    const device = await launchSignedInDevice();
    await device.dispatch(signOut());
    await device.finishLesson();
    jest
      .spyOn(device.services.api, 'pullChanges')
      .mockRejectedValue(new ApiError('network', 'request timed out'));
    await device.dispatch(requestSignInCode({ method: 'email', identifier: EMAIL }));
    await flushPromises();
    device.keyValueStore.limitWrites(writeCount);

    await device.dispatch(verifySignInCode(device.server.getLastMessage().code));
    await flushPromises();
    jest.mocked(device.services.api.pullChanges).mockRestore();
    await device.restartApp();

    expect(await readAccount(device.server)).toEqual(device.getState().progress);
  });

  test('no record of a pull is skipped', async () => {
    const device = await launchSignedInDevice();
    const otherDevice = await launchSignedInDevice({ server: device.server });
    device.keyValueStore.limitWrites(writeCount);
    await otherDevice.finishLesson();

    await device.restartApp();

    expect(device.getState().progress).toEqual(otherDevice.getState().progress);
  });
});
