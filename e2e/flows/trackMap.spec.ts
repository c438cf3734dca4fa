import { expect, test } from '@playwright/test';

import { createSampleProgress } from '@/dev/sampleProgress';
import { clickButton, openApp } from '@/e2e/support/app';

test('the track map opens at the next lesson', async ({ page }) => {
  await openApp(page, createSampleProgress({ dayCount: 21 }));

  await clickButton(page, 'Lộ trình');

  await expect(page.getByRole('button', { name: /, Bài mới ·/ }).first()).toBeInViewport();
});
