import { createSampleProgress, THREE_YEARS_DAY_COUNT } from '@/dev/sampleProgress';
import { NOW_MS, TODAY } from '@/dev/testing/testClock';
import {
  CORRECT_ANSWER,
  FIRST_LESSON,
  flushPromises,
  launchDevice,
  launchSignedInDevice,
  listLessonIds,
  readAccount,
  SECOND_LESSON,
} from '@/dev/testing/testDevice';
import { createProfile, createProgress } from '@/src/domain/progress';
import { createCard } from '@/src/domain/scheduler';
import { DAY_MS } from '@/src/domain/timestamp';
import { recordAnswer, signOut, updateSettings } from '@/src/store/actions';
import {
  selectCards,
  selectEarnedBadges,
  selectIsOnboarded,
  selectSettings,
} from '@/src/store/selectors';

test.each([
  ['before onboarding', null],
  ['after onboarding with other settings', { settings: { activeTrackId: 'cnc' as const } }],
])('a new phone that signs in %s gets three years of progress and settings', async (_, seed) => {
  const progress = createSampleProgress({ dayCount: THREE_YEARS_DAY_COUNT });
  const { server } = await launchSignedInDevice({ seed: progress });

  const newDevice = await launchSignedInDevice({ server, seed });

  expect(newDevice.getState().progress).toEqual(progress);
  expect(await readAccount(server)).toEqual(progress);
});

test('a new phone does not push back what it pulled', async () => {
  const { server } = await launchSignedInDevice({ seed: createSampleProgress() });
  const newDevice = await launchDevice({ server });
  const pushChanges = jest.spyOn(newDevice.services.api, 'pushChanges');

  await newDevice.signIn();

  expect(pushChanges).not.toHaveBeenCalled();
});

test('signing in to a new account does not skip onboarding', async () => {
  const device = await launchSignedInDevice({ seed: null });

  expect(selectIsOnboarded(device.getState())).toBe(false);
});

test('progress from before the sign-in is merged into the account', async () => {
  const oldDevice = await launchSignedInDevice();
  await oldDevice.finishLesson(FIRST_LESSON);
  const newDevice = await launchDevice({ server: oldDevice.server });
  await newDevice.finishLesson(SECOND_LESSON);

  await newDevice.signIn();

  expect(listLessonIds(await readAccount(oldDevice.server))).toEqual([
    FIRST_LESSON.id,
    SECOND_LESSON.id,
  ]);
});

test('a merge earns a badge that neither copy had earned alone', async () => {
  const { server } = await launchSignedInDevice({
    seed: { xpByDay: { '2027-01-11': 10, [TODAY]: 10 } },
  });

  const newDevice = await launchSignedInDevice({ server, seed: { xpByDay: { '2027-01-12': 10 } } });

  expect(selectEarnedBadges(newDevice.getState())).toMatchObject([{ id: 'streak-3' }]);
});

test('correct: false, reminderOn: false and reps: 0 reach a new phone unchanged', async () => {
  const oldDevice = await launchSignedInDevice({ seed: { settings: { reminderOn: false } } });
  oldDevice.dispatch(recordAnswer({ ...CORRECT_ANSWER, correct: false }));
  await oldDevice.finishLesson();

  const newDevice = await launchSignedInDevice({ server: oldDevice.server });

  expect(newDevice.getState().progress).toEqual(oldDevice.getState().progress);
});

describe('after the first sign-in, the later settings win', () => {
  test('when they were changed while signed out', async () => {
    const device = await launchSignedInDevice();
    await device.dispatch(signOut());
    device.dispatch(updateSettings({ activeTrackId: 'qc' }));

    await device.signIn();

    expect((await readAccount(device.server)).profile?.settings.activeTrackId).toBe('qc');
  });

  test('when they were changed on a phone whose clock is behind', async () => {
    const firstDevice = await launchSignedInDevice();
    const secondDevice = await launchSignedInDevice({ server: firstDevice.server });
    jest.setSystemTime(NOW_MS - DAY_MS);

    secondDevice.dispatch(updateSettings({ activeTrackId: 'qc' }));
    await flushPromises();

    expect(selectSettings(firstDevice.getState()).activeTrackId).toBe('qc');
  });
});

describe('records from a newer app version', () => {
  const profile = createProfile({}, NOW_MS);
  const seed = createProgress({
    profile: { ...profile, settings: { ...profile.settings, fontScale: 2 } },
    cards: [createCard('缝纫机(future)', NOW_MS)],
  });

  test('an unknown card is synced but not shown', async () => {
    const device = await launchSignedInDevice({ seed });

    expect((await readAccount(device.server)).cards).toEqual(seed.cards);
    expect(selectCards(device.getState())).toEqual([]);
  });

  test('an unknown setting is sent back with a change of another', async () => {
    const { server } = await launchSignedInDevice({ seed });
    const olderDevice = await launchSignedInDevice({ server });
    await olderDevice.restartApp();

    olderDevice.dispatch(updateSettings({ dailyGoalMin: 10 }));
    await flushPromises();

    expect((await readAccount(server)).profile?.settings).toMatchObject({
      dailyGoalMin: 10,
      fontScale: 2,
    });
  });
});
