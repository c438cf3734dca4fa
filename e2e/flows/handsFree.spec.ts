import { expect, test } from '@playwright/test';

import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton, openApp } from '@/e2e/support/app';
import { getClipUrlPattern, recordPlayback } from '@/e2e/support/playback';

const { lines } = getTestLesson('basics').dialogue;

test('a line plays twice with a pause, and the next line follows with no tap', async ({ page }) => {
  const line = expect.stringMatching(getClipUrlPattern(lines[0]!.audioFile));
  const silence = expect.stringContaining('silence_');
  const playedUrls = await recordPlayback(page);
  await openApp(page);

  await clickButton(page, 'Nghe rảnh tay');
  await clickButton(page, /Chương 1 ·/);

  await expect(page.getByText(lines[1]!.meaningVi)).toBeVisible({ timeout: 30_000 });
  expect(playedUrls.slice(0, 4)).toEqual([line, silence, line, silence]);
});
