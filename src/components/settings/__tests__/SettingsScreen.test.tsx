import { screen } from '@testing-library/react-native';

import { pressButton, readStoredData, renderApp } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import type { TestServices } from '@/dev/testing/testServices';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Cài đặt', 'tab');
});

test("another track changes Home's next lesson", async () => {
  await pressButton(/^Ngành học/);
  await pressButton(/^QC/, 'radio');
  await pressButton('Trang chủ', 'tab');

  expect(screen.getByText(getTestLesson('qc').lesson.titleVi)).toBeOnTheScreen();
});

test("a goal of 10 minutes makes Home's goal 100 XP", async () => {
  await pressButton(/^Mục tiêu mỗi ngày/);
  await pressButton(/^10 phút/, 'radio');
  await pressButton('Trang chủ', 'tab');

  expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
});

test('the slow speed plays lesson clips at 0.75', async () => {
  await pressButton(/^Tốc độ đọc/);
  await pressButton(/^Chậm/, 'radio');
  await pressButton('Trang chủ', 'tab');
  await pressButton('Vào học');

  expect(services.audio.playedClips).toMatchObject([{ rate: 0.75 }]);
});

test('switching the Vietnamese-style reading off is stored', async () => {
  await pressButton(/^Cách đọc kiểu Việt/, 'switch');

  expect((await readStoredData()).profile?.settings.showViReading).toBe(false);
});

test('the remove-ads row opens the plan', async () => {
  await pressButton(/^Tắt quảng cáo/);

  expect(screen.getByRole('button', { name: /^Mua gói/ })).toBeOnTheScreen();
});

test('restoring a purchase shows the plan as active', async () => {
  await services.billing.setOwnership('restorable');

  await pressButton(/^Khôi phục gói đã mua/);

  expect(screen.getByRole('button', { name: /^Tắt quảng cáo, Đã tắt/ })).toBeOnTheScreen();
});
