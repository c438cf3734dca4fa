import { TODAY } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  FIRST_LESSON,
  flushPromises,
  launchSignedInDevice,
  listLessonIds,
  readAccount,
  type TestDevice,
} from '@/dev/testing/testDevice';
import { createProgress } from '@/src/domain/progress';
import { deleteAccount, recordAnswer, resetDevice, signOut } from '@/src/store/actions';
import { selectAccountError, selectIsSignedIn } from '@/src/store/selectors';

let device: TestDevice;

// 130 XP are synced, and 10 more are queued.
beforeEach(async () => {
  device = await launchSignedInDevice();
  await device.finishLesson();
  device.dispatch(recordAnswer(CORRECT_ANSWER));
  await flushPromises();
});

describe('signOut', () => {
  test('pushes the queue first', async () => {
    await device.dispatch(signOut());

    expect((await readAccount(device.server)).xpByDay).toEqual({ [TODAY]: 140 });
  });

  test('revokes the token', async () => {
    const session = await device.services.tokenStore.loadSession();

    await device.dispatch(signOut());

    await expect(device.services.api.pullChanges(session!.sessionToken, 0)).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  test('works while the server is unreachable', async () => {
    device.server.setFailure('network');

    await device.dispatch(signOut());
    await device.restartApp();

    expect(selectIsSignedIn(device.getState())).toBe(false);
  });

  test('keeps the local progress', async () => {
    await device.dispatch(signOut());

    expect(listLessonIds(device.getState().progress)).toEqual([FIRST_LESSON.id]);
  });
});

describe('deleteAccount', () => {
  test('removes the records from the server', async () => {
    await device.dispatch(deleteAccount());

    expect(await readAccount(device.server)).toEqual(createProgress());
  });

  test('leaves the local progress to the next account without a question', async () => {
    await device.dispatch(deleteAccount());

    await device.signIn('minh@example.com');

    expect(listLessonIds(await readAccount(device.server, 'minh@example.com'))).toEqual([
      FIRST_LESSON.id,
    ]);
  });

  test('reports a failure and stays signed in', async () => {
    device.server.setFailure('internal_error');

    await device.dispatch(deleteAccount());

    expect(selectAccountError(device.getState())).toEqual({ code: 'internal_error' });
    expect(selectIsSignedIn(device.getState())).toBe(true);
  });
});

describe('resetDevice', () => {
  test('leaves the account with all the progress', async () => {
    const expectedProgress = device.getState().progress;

    await device.dispatch(resetDevice());

    expect(await readAccount(device.server)).toEqual(expectedProgress);
  });

  test('leaves a signed-out phone without progress', async () => {
    await device.dispatch(resetDevice());
    await device.restartApp();

    expect(selectIsSignedIn(device.getState())).toBe(false);
    expect(device.getState().progress).toEqual(createProgress());
  });

  test('cancels the reminders', async () => {
    const cancelAll = jest.spyOn(device.services.reminders, 'cancelAll');

    await device.dispatch(resetDevice());

    expect(cancelAll).toHaveBeenCalled();
  });

  test('succeeds although the reminders cannot be cancelled', async () => {
    jest
      .spyOn(device.services.reminders, 'cancelAll')
      .mockRejectedValue(new Error('cancel failed'));

    expect(await device.dispatch(resetDevice())).toBe(true);
  });

  test('removes the backups of invalid values', async () => {
    device.keyValueStore.values.set('backup/1/profile', '{');

    await device.dispatch(resetDevice());
    await flushPromises();

    expect(device.keyValueStore.values.has('backup/1/profile')).toBe(false);
  });

  test('changes nothing if the push fails', async () => {
    const { account, progress } = device.getState();
    device.server.setFailure('network');

    expect(await device.dispatch(resetDevice())).toBe(false);
    expect(device.getState()).toMatchObject({ account, progress });
  });

  test('discards unsynced changes once that is confirmed', async () => {
    device.server.setFailure('network');

    await device.dispatch(resetDevice({ discardUnsynced: true }));

    expect(device.getState().progress).toEqual(createProgress());
  });
});
