import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/dev/testing/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

beforeEach(async () => {
  await renderApp();
  await pressButton('Cài đặt', 'tab');
});

test("About shows the app's version", async () => {
  await pressButton(/^Về Vào Ca/);

  expect(screen.getByText('Phiên bản 2.3.4')).toBeOnTheScreen();
});

test('About says that no native speaker reviewed the course or the voice', async () => {
  await pressButton(/^Về Vào Ca/);

  expect(screen.getAllByText(/chưa có người bản ngữ/i)).toHaveLength(2);
});

test("Licences credits the voice's author", async () => {
  await pressButton(/^Giấy phép/);

  expect(screen.getByText(/Edward Der-Hua Liu/)).toBeOnTheScreen();
});

test.each([
  { row: /^GNU LGPL 3/, expectedText: /^GNU LESSER GENERAL PUBLIC LICENSE Version 3/ },
  { row: /^GNU GPL 3/, expectedText: /^GNU GENERAL PUBLIC LICENSE Version 3/ },
])('the row $row opens its licence text', async ({ row, expectedText }) => {
  await pressButton(/^Giấy phép/);
  await pressButton(row);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
