import { screen } from '@testing-library/react-native';
import { pick } from 'es-toolkit';

import { createSampleProgress } from '@/dev/sampleProgress';
import { pressButton, readStoredData, renderApp, restartApp } from '@/dev/testing/renderApp';

const CNC_SEED = { settings: { activeTrackId: 'cnc' } } as const;

async function toggleTaiwanMode() {
  await pressButton('Cài đặt', 'tab');
  await pressButton(/^Chế độ Đài Loan/, 'switch');
  await pressButton('Trang chủ', 'tab');
}

test('a word card shows traditional characters', async () => {
  await renderApp(CNC_SEED);

  await toggleTaiwanMode();
  await pressButton('Vào học');

  expect(screen.getByLabelText('機床, jīchuáng')).toBeOnTheScreen();
});

test("the Taiwan term is the first of a word's notes", async () => {
  await renderApp(CNC_SEED);

  await toggleTaiwanMode();
  await pressButton('Vào học');

  expect(screen.getAllByText(/^(Ở Đài Loan|Hán Việt):/)[0]).toHaveTextContent(/工具機/);
});

test('switching it off again restores simplified characters', async () => {
  await renderApp(CNC_SEED);

  await toggleTaiwanMode();
  await toggleTaiwanMode();
  await pressButton('Vào học');

  expect(screen.getByLabelText('机床, jīchuáng')).toBeOnTheScreen();
});

test('progress is unaffected', async () => {
  const progress = createSampleProgress({ dayCount: 3 });
  const recordTypes = ['cards', 'lessonProgress', 'attempts', 'xpByDay'] as const;
  await renderApp(progress);

  await toggleTaiwanMode();

  expect(pick(await readStoredData(), recordTypes)).toEqual(pick(progress, recordTypes));
});

test('it stays on after a restart', async () => {
  await renderApp();
  await toggleTaiwanMode();

  await restartApp();
  await pressButton('Cài đặt', 'tab');

  expect(screen.getByRole('switch', { name: /^Chế độ Đài Loan/ })).toBeChecked();
});
