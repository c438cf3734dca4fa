import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Seed } from '@/dev/seedStorage';
import type { InMemoryServer } from '@/dev/standIns/inMemoryServer';
import { pressButton, renderApp, waitForIdle } from '@/dev/testing/renderApp';
import { EMAIL } from '@/dev/testing/testDevice';
import { createTestServices, type TestServices } from '@/dev/testing/testServices';

/** Opens Account from any tab. */
export async function openAccount(): Promise<void> {
  await pressButton('Cài đặt', 'tab');
  await pressButton(/^Tài khoản/);
}

/** Starts the app with `seed` on a phone that is connected to `server`, and opens Account. */
export async function renderAccount(server: InMemoryServer, seed?: Seed): Promise<TestServices> {
  const services = await renderApp(seed, createTestServices(server));
  await openAccount();
  return services;
}

/** Replaces the text of a field in one change, as paste and autofill do. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function requestCode(identifier = EMAIL): Promise<void> {
  const label = identifier.includes('@') ? 'Email' : 'Số điện thoại';
  await pressButton(`Dùng ${label.toLowerCase()}`);
  await fillField(label, identifier);
  await pressButton('Gửi mã');
}

export async function enterCode(text: string): Promise<void> {
  await fillField('Mã 6 số', text);
}

export async function signIn(server: InMemoryServer, identifier = EMAIL): Promise<void> {
  await requestCode(identifier);
  await enterCode(server.getLastMessage().code);
}

export async function signOut(): Promise<void> {
  await pressButton('Đăng xuất');
  await pressButton('Đăng xuất khỏi máy này');
}

export async function setOnline(services: TestServices, isOnline: boolean): Promise<void> {
  act(() => services.connectivity.setOnline(isOnline));
  await waitForIdle();
}

/** Delivers `url` to the running app. */
export async function openUrl(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({ url }));
  await waitForIdle();
}
