import { render, screen } from '@testing-library/react-native';

import { DevRoot } from '@/dev/menu/DevRoot';
import { seedStorage } from '@/dev/seedStorage';
import { addOfflineOverride, addPermissionOverride } from '@/dev/standIns/overrides';
import { pressButton, waitForIdle } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

async function openDevMenu() {
  const testServices = createTestServices();
  const services = {
    ...testServices,
    connectivity: addOfflineOverride(testServices.connectivity),
    reminders: addPermissionOverride(testServices.reminders),
  };
  await seedStorage();
  render(<DevRoot services={services} standIns={services} />);
  await waitForIdle();
  await pressButton('Dev menu');
  return services;
}

test('"New install" restarts the app at onboarding', async () => {
  await openDevMenu();

  await pressButton(/^New install/);

  expect(screen.getByText('Bạn làm ở bộ phận nào?')).toBeOnTheScreen();
});

test('"Three weeks" restarts the app with sample progress', async () => {
  await openDevMenu();

  await pressButton(/^Three weeks/);

  expect(screen.getByText('13 ngày')).toBeOnTheScreen();
});

test('"Notifications denied" disables the reminders in Settings', async () => {
  await openDevMenu();

  await pressButton('Notifications denied', 'switch');
  await pressButton('Đóng');
  await pressButton('Cài đặt', 'tab');

  expect(screen.getByRole('switch', { name: /^Nhắc học mỗi ngày/ })).toBeDisabled();
});

test('"Notifications not requested" makes the permission requestable', async () => {
  const { reminders } = await openDevMenu();

  await pressButton('Notifications not requested', 'switch');

  expect(await reminders.permission()).toBe('requestable');
});

test('a request for the permission ends "Notifications not requested"', async () => {
  const { reminders } = await openDevMenu();
  await pressButton('Notifications not requested', 'switch');

  await reminders.requestPermission();

  expect(await reminders.permission()).toBe('granted');
});

test('"Offline" disconnects the network and the app store', async () => {
  const { billing, connectivity } = await openDevMenu();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  await pressButton('Offline', 'switch');

  expect(listener).toHaveBeenLastCalledWith(false);
  expect(await billing.restore()).toBe('unavailable');
});

test('"Muted" mutes the device', async () => {
  const { deviceVolume } = await openDevMenu();

  await pressButton('Muted', 'switch');

  expect(await deviceVolume.isMuted()).toBe(true);
});

test('the chosen ad result is returned', async () => {
  const { adUnlock } = await openDevMenu();

  await pressButton('Ad cancelled', 'radio');

  expect(await adUnlock.showRewardedAd()).toBe('cancelled');
});

test('the chosen purchase result is returned', async () => {
  const { billing } = await openDevMenu();

  await pressButton('Result: failed', 'radio');

  expect(await billing.buyRemoveAds()).toBe('failed');
});
