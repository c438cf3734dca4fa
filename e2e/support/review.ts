import type { Page } from '@playwright/test';

import { clickButton } from '@/e2e/support/app';

/** Flips the card on screen and picks the grade titled `gradeTitle`. */
export async function reviewCard(page: Page, gradeTitle: string): Promise<void> {
  await clickButton(page, 'Xem nghĩa');
  await clickButton(page, new RegExp(`^${gradeTitle}, ôn lại`));
}
