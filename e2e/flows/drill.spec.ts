import { expect, test } from '@playwright/test';

import { createOneLessonProgress, createTestAttempts } from '@/dev/testing/testProgress';
import { clickButton, openApp } from '@/e2e/support/app';
import { playDrill } from '@/e2e/support/drill';
import { generateCategoryDrill, generateExtendedSet } from '@/src/data/drills';

const TODAY = '2027-01-13';
const timeMs = Date.parse(`${TODAY}T09:00:00+07:00`);
const progress = createOneLessonProgress(
  createTestAttempts({ category: 'tone', timeMs, correctCount: 6, wrongCount: 4 }),
);

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: timeMs });
  await openApp(page, progress);
});

test('the bar of a 40% error rate covers the first 40% of its row', async ({ page }) => {
  await clickButton(page, 'Thống kê', 'tab');
  const container = page.getByTestId('error-rate-bar');
  const { x, y, width, height } = (await container.boundingBox())!;

  const getBarBox = () =>
    container.evaluate((element) =>
      [...element.querySelectorAll('div')]
        .find((child) => getComputedStyle(child).backgroundColor !== 'rgba(0, 0, 0, 0)')
        ?.getBoundingClientRect()
        .toJSON(),
    );

  await expect.poll(getBarBox).toMatchObject({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
    width: expect.closeTo(0.4 * width, 0),
    height: expect.closeTo(height, 0),
  });
});

test('a drill started from Stats updates the error rate of its category', async ({ page }) => {
  const exercises = generateCategoryDrill(progress, 'tone', TODAY);
  const expectedPercent = Math.round((100 * (4 + 1)) / (10 + exercises.length));
  await clickButton(page, 'Thống kê', 'tab');

  await clickButton(page, /^Thanh điệu, sai 40%/);
  await playDrill(page, exercises, 1);
  await clickButton(page, 'Xong');

  await expect(page.getByRole('button', { name: /^Thanh điệu/ })).toContainText(
    `${expectedPercent}%`,
  );
});

test('a set unlocked by an ad shows its score after a reload', async ({ page }) => {
  await clickButton(page, 'Luyện thêm');
  await clickButton(page, /^Ráp câu/);
  await clickButton(page, 'Xem quảng cáo để mở');
  await playDrill(page, generateExtendedSet(progress, 'sentences', TODAY), 1);

  await page.reload();
  await clickButton(page, 'Luyện thêm');

  await expect(page.getByRole('button', { name: 'Ráp câu, Đúng 9 / 10 câu' })).toBeVisible();
});
