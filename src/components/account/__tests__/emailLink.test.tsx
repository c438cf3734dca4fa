import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createInMemoryServer, type InMemoryServer } from '@/dev/standIns/inMemoryServer';
import {
  openAccount,
  openUrl,
  renderAccount,
  requestCode,
  setOnline,
} from '@/dev/testing/accountActions';
import { launchApp, pressButton, renderApp, restartApp } from '@/dev/testing/renderApp';
import { launchSignedInDevice } from '@/dev/testing/testDevice';
import { createTestServices, type TestServices } from '@/dev/testing/testServices';

const FOREIGN_LINK = 'vaoca://sign-in?linkToken=requested-elsewhere';

let server: InMemoryServer;
let services: TestServices;

const getLastLink = () => `vaoca://sign-in?linkToken=${server.getLastMessage().linkToken}`;

async function restartAppWithUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
  await restartApp(services);
}

beforeEach(() => {
  server = createInMemoryServer();
});

const LINK_DELIVERIES = [
  { delivery: 'resumes', deliverUrl: openUrl },
  { delivery: 'starts', deliverUrl: restartAppWithUrl },
];

describe('after onboarding', () => {
  beforeEach(async () => {
    services = await renderAccount(server);
    await requestCode();
  });

  test.each(LINK_DELIVERIES)('a link that $delivery the app signs in', async ({ deliverUrl }) => {
    await deliverUrl(getLastLink());

    expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
  });

  test('a link that starts the app leaves Home behind Account', async () => {
    await restartAppWithUrl(getLastLink());

    await pressButton('Quay lại');

    expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
  });

  test('a link that failed offline works at the second tap', async () => {
    await setOnline(services, false);
    await openUrl(getLastLink());
    await setOnline(services, true);

    await openUrl(getLastLink());

    expect(screen.getByText('Đã đăng nhập')).toBeOnTheScreen();
  });

  test('a used link starts the signed-in app on Home', async () => {
    await openUrl(getLastLink());

    await restartAppWithUrl(getLastLink());

    expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
  });
});

test.each(LINK_DELIVERIES)(
  'during onboarding, a link that $delivery the app leads to Home',
  async ({ deliverUrl }) => {
    await launchSignedInDevice({ server });
    services = await launchApp(createTestServices(server));
    await pressButton('Tôi đã có tài khoản');
    await requestCode();

    await deliverUrl(getLastLink());

    expect(screen.getByRole('button', { name: 'Vào học' })).toBeOnTheScreen();
  },
);

describe('a link that another phone requested', () => {
  beforeEach(async () => {
    await renderApp();
    await openUrl(FOREIGN_LINK);
  });

  test('is explained', () => {
    expect(screen.getByText(/là của máy khác/)).toBeOnTheScreen();
  });

  test('leaves no message for the next visit', async () => {
    await pressButton('Quay lại');
    await openAccount();

    expect(screen.queryByText(/là của máy khác/)).not.toBeOnTheScreen();
  });
});
