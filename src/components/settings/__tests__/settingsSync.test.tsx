import { screen } from '@testing-library/react-native';

import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { renderAccount, signIn } from '@/dev/testing/accountActions';
import { pressButton, setAppState } from '@/dev/testing/renderApp';
import { launchSignedInDevice } from '@/dev/testing/testDevice';
import { selectSettings } from '@/src/store/selectors';

let server: InMemoryServer;

/** Leaves the app on the first phone, which pushes its changes, and signs in on a new install. */
async function getSecondPhoneSettings() {
  await setAppState('background');
  screen.unmount();
  const secondPhone = await launchSignedInDevice({ server, seed: null });
  return selectSettings(secondPhone.getState());
}

beforeEach(async () => {
  server = createInMemoryServer();
  await renderAccount(server);
  await signIn(server);
  await pressButton('Quay lại');
});

test('Taiwan mode reaches a second phone', async () => {
  await pressButton(/^Chế độ Đài Loan/, 'switch');

  expect((await getSecondPhoneSettings()).hanziScript).toBe('traditional');
});

test('the long hands-free pause reaches a second phone', async () => {
  await pressButton('Trang chủ', 'tab');
  await pressButton('Nghe rảnh tay');
  await pressButton(/Chương 1 ·/);
  await pressButton('Cách nghe');

  await pressButton(/^Chờ lâu hơn/, 'switch');

  expect((await getSecondPhoneSettings()).longRepeatPause).toBe(true);
});
