import { TODAY } from '@/dev/testing/testClock';
import { launchDevice } from '@/dev/testing/testDevice';
import { addDays } from '@/src/domain/localDate';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { completeOnboarding, unlockExtendedSet, updateSettings } from '@/src/store/actions';
import { selectIsOnboarded, selectSettings, selectUnlockedSetIds } from '@/src/store/selectors';

test('a new install is onboarded once completeOnboarding runs', async () => {
  const device = await launchDevice({ seed: null });
  expect(selectIsOnboarded(device.getState())).toBe(false);

  device.dispatch(completeOnboarding({ activeTrackId: 'cnc' }));

  expect(selectIsOnboarded(device.getState())).toBe(true);
});

test('completeOnboarding does not replace an existing profile', async () => {
  const device = await launchDevice({ seed: { settings: { activeTrackId: 'qc' } } });

  device.dispatch(completeOnboarding({ activeTrackId: 'cnc' }));

  expect(selectSettings(device.getState()).activeTrackId).toBe('qc');
});

test('updateSettings changes only the given settings', async () => {
  const device = await launchDevice({ seed: { settings: { activeTrackId: 'qc' } } });

  device.dispatch(updateSettings({ audioSpeed: 0.75 }));

  expect(selectSettings(device.getState())).toEqual({
    ...DEFAULT_SETTINGS,
    activeTrackId: 'qc',
    audioSpeed: 0.75,
  });
});

test('an unlock is valid for its local day only', async () => {
  const device = await launchDevice();

  device.dispatch(unlockExtendedSet('set-2'));

  expect(selectUnlockedSetIds(device.getState(), TODAY)).toEqual(['set-2']);
  expect(selectUnlockedSetIds(device.getState(), addDays(TODAY, 1))).toEqual([]);
});
