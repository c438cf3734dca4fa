import { expect, type Locator, type Page, test } from '@playwright/test';

import { getTileName } from '@/dev/testing/exerciseTaps';
import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton, openApp } from '@/e2e/support/app';
import { playFirstLesson } from '@/e2e/support/lesson';
import { getClipUrlPattern, recordPlayback } from '@/e2e/support/playback';

const cnc = getTestLesson('cnc');
const orderExercise = cnc.getExercise('order');

function getTile(page: Page, testId: string, hanzi: string): Locator {
  const name = getTileName(orderExercise.optionExpressions, hanzi);
  return page.getByTestId(testId).getByRole('button', { name, exact: true }).first();
}

async function dragTile(page: Page, tile: Locator, targetTestId: string, edge: 'start' | 'end') {
  const { x, y, width, height } = (await page.getByTestId(targetTestId).boundingBox())!;
  await tile.hover();
  await page.mouse.down();
  if (edge === 'start') await page.mouse.move(x + 10, y + 20, { steps: 30 });
  else await page.mouse.move(x + width - 10, y + height - 20, { steps: 30 });
  await page.mouse.up();
}

test('a lesson plays with real audio from its first card to its summary', async ({ page }) => {
  const playedUrls = await recordPlayback(page);
  await openApp(page, { settings: { activeTrackId: 'cnc' } });

  await clickButton(page, 'Vào học');
  await expect.poll(() => playedUrls[0]).toMatch(getClipUrlPattern(cnc.words[0]!.audioFile));
  await playFirstLesson(page, 'cnc');

  await expect(page.getByText('100%')).toBeVisible();
});

test('a new dialogue line scrolls into view', async ({ page }) => {
  const { lines } = cnc.dialogue;
  await openApp(page, cnc.createStepSeed('dialogue'));
  await clickButton(page, 'Vào học');

  for (let lineIndex = 1; lineIndex < lines.length; lineIndex++) {
    await clickButton(page, 'Câu tiếp');
  }

  await expect(page.getByText(lines.at(-1)!.meaningVi)).toBeInViewport({ ratio: 1 });
});

test('a sentence is ordered by dragging each tile in front of the others', async ({ page }) => {
  await openApp(page, cnc.createExerciseSeed(orderExercise));
  await clickButton(page, 'Vào học');

  for (const hanzi of orderExercise.answer.toReversed()) {
    await dragTile(page, getTile(page, 'bank-tiles', hanzi), 'answer-tiles', 'start');
  }
  await clickButton(page, 'Kiểm tra');

  await expect(page.getByText('Đúng rồi!')).toBeVisible();
});

test('a tile that is dragged out of the sentence returns to the bank', async ({ page }) => {
  const hanzi = orderExercise.answer[0]!;
  await openApp(page, cnc.createExerciseSeed(orderExercise));
  await clickButton(page, 'Vào học');
  await getTile(page, 'bank-tiles', hanzi).click();

  await dragTile(page, getTile(page, 'answer-tiles', hanzi), 'bank-tiles', 'end');

  await expect(page.getByTestId('answer-tiles').getByRole('button')).toHaveCount(0);
});

test('a recording from the microphone plays after the model clip', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  const playedUrls = await recordPlayback(page);
  await openApp(page);
  await clickButton(page, 'Vào học');

  await clickButton(page, 'Ghi âm giọng bạn');

  await expect.poll(() => playedUrls.at(-1)).toMatch(/^blob:/);
});
