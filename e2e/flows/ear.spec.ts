import { expect, test } from '@playwright/test';

import { clickButton, openApp } from '@/e2e/support/app';
import { answerExercise, passExercises } from '@/e2e/support/lesson';
import { getEarDrill } from '@/src/data/earDrills';
import { getTone } from '@/src/domain/pinyin/tone';

test('a level of numbers is passed on the keypad', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Luyện tai');
  await clickButton(page, /^Số đo/);

  await passExercises(page, getEarDrill('number', 'measurements', []));
  await clickButton(page, 'Xong');

  await expect(page.getByRole('tab', { name: /^Nghe số, Đã qua 1\// })).toBeVisible();
});

test('a tone confusion from the drill after the primer survives a reload', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Luyện tai');
  await clickButton(page, /^Thanh điệu/, 'tab');
  await clickButton(page, /^Làm quen thanh điệu/);
  await clickButton(page, 'Luyện: Thanh 1 và 4');
  for (const exercise of getEarDrill('tone', 'oneFour', [])) {
    await answerExercise(page, exercise, getTone(exercise.answer) === 1);
    await clickButton(page, /^(Tiếp tục|Đã hiểu)$/);
  }

  await page.goto('/');
  await clickButton(page, 'Luyện tai');
  await clickButton(page, /^Thanh điệu/, 'tab');

  await expect(page.getByText('Bạn hay nhầm thanh 4 thành thanh 1')).toBeVisible();
});
