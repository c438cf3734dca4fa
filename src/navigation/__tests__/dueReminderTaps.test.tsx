import { act, screen } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp, waitForIdle } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createOneLessonProgress } from '@/dev/testing/testProgress';
import { createTestServices, type TestServices } from '@/dev/testing/testServices';

const REVIEW_TEXT = 'Còn 8 thẻ';

async function tapDueReminder({ reminders }: TestServices) {
  act(reminders.tapDueReminder);
  await waitForIdle();
}

function launchByTap() {
  const services = createTestServices();
  services.reminders.tapDueReminder();
  return renderApp(createOneLessonProgress(), services);
}

test('a tap that launches the app opens Review', async () => {
  await launchByTap();

  expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
});

test('leaving that Review shows Home', async () => {
  await launchByTap();

  await pressButton('Thoát');

  expect(screen.getByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});

test('the next launch does not repeat the tap', async () => {
  await restartApp(await launchByTap());

  expect(screen.getByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});

test('a tap while the app runs opens Review', async () => {
  await tapDueReminder(await renderApp(createOneLessonProgress()));

  expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
});

test('two taps from Settings leave one Review, with Home beneath it', async () => {
  const services = await renderApp(createOneLessonProgress());
  await pressButton('Cài đặt', 'tab');
  await tapDueReminder(services);
  await tapDueReminder(services);

  await pressButton('Thoát');

  expect(screen.getByRole('tab', { name: 'Trang chủ' })).toBeSelected();
});

test('a tap during a lesson opens Review once the learner agrees to leave', async () => {
  const seed = { ...createOneLessonProgress(), ...getTestLesson('cnc').createStepSeed('dialogue') };
  const services = await renderApp(seed);
  await pressButton('Vào học');

  await tapDueReminder(services);
  await pressButton('Dừng lại');

  expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen();
});
