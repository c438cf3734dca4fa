import type { Page } from '@playwright/test';

import { type Seed, seedStorage } from '@/dev/seedStorage';
import { createFakeKeyValueStore } from '@/dev/standIns/fakeKeyValueStore';

/** Opens the app on Home, for a learner who has finished onboarding and has the data of `seed`. */
export async function openApp(page: Page, seed?: Seed): Promise<void> {
  const keyValueStore = createFakeKeyValueStore();
  await seedStorage(seed, keyValueStore);
  // In a browser, AsyncStorage is localStorage. A reload keeps what the app has written since.
  await page.addInitScript(
    (entries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...keyValueStore.values],
  );
  await page.goto('/');
}

export async function clickButton(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}
