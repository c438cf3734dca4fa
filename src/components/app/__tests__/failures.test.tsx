import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { seedStorage } from '@/dev/seedStorage';
import { openNextLesson } from '@/dev/testing/lessonActions';
import { launchApp, pressButton, renderApp } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import { createTestServices } from '@/dev/testing/testServices';

const cnc = getTestLesson('cnc');
const xpByDay = { '2027-01-13': 30 };

test('a failed read offers a retry that opens the stored progress', async () => {
  await seedStorage({ xpByDay });
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp();

  await pressButton('Thử lại');

  expect(screen.getByText('30 / 50 XP')).toBeOnTheScreen();
});

test('the learner is told about a truncated value', async () => {
  await seedStorage({ xpByDay });
  const xpKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('xpByDay'))!;
  await AsyncStorage.setItem(xpKey, '{"2027-01');

  await launchApp();

  expect(screen.getByText('Một phần tiến độ bị lỗi')).toBeOnTheScreen();
});

test('the learner is told about a rejected write', async () => {
  await openNextLesson({});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Tiếp tục');

  expect(screen.getByText(/^Chưa lưu được tiến độ/)).toBeOnTheScreen();
});

test('Home reports a rejected write only once', async () => {
  await renderApp();
  await pressButton(/^Đổi ngành học/);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await pressButton(/^CNC/, 'radio');

  expect(screen.getAllByText(/^Chưa lưu được tiến độ/)).toHaveLength(1);
});

test('a render error offers a retry that returns to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  services.audio.hasClip = () => {
    throw new Error('render error');
  };
  await openNextLesson(cnc.createExerciseSeed(cnc.getExercise('meaning')), services);

  await pressButton('Thử lại');

  expect(screen.getByText(cnc.lesson.titleVi)).toBeOnTheScreen();
  consoleError.mockRestore();
});
