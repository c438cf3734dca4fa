import { expect, type Page, test as baseTest } from '@playwright/test';

import { type ColorScheme, PALETTES } from '@/src/theme/colors';

/** The time in every screenshot: a Saturday evening in Vietnam. */
export const SCREENSHOT_NOW_MS = Date.parse('2027-01-23T19:00:00+07:00');

const SAFE_AREA_INSETS = { top: 32, bottom: 16 };
/** Components that measure themselves need several renders after a resize. */
const LAYOUT_DELAY_MS = 200;
const SCHEME_CHANGE_TIMEOUT_MS = 2000;

/** Only the last size is committed. The small one is for checking layouts by eye. */
const OUTPUTS = [
  { directory: '.cache/small-screenshots', viewport: { width: 320, height: 568 } },
  { directory: 'screenshots', viewport: { width: 390, height: 844 } },
];

/** A test whose page has a set clock and a phone's safe areas. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await page.clock.install({ time: SCREENSHOT_NOW_MS });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await runTest(page);
  },
});

function convertHexToRgb(hexColor: string): string {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

/** Uses a ResizeObserver, because the installed clock replaces `requestAnimationFrame`. */
async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise<void>((resolve) => new ResizeObserver(() => resolve()).observe(document.body)),
  );
}

/**
 * Resolves once the app has rendered in `colorScheme`. Chromium omits a media query's change event
 * if a render reads `matches` before the next frame, so the change is repeated until it arrives.
 */
async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const expectedColor = convertHexToRgb(PALETTES.basics[colorScheme].border);
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForFrame(page);
    await page.emulateMedia({ colorScheme });
    await expect(page.getByTestId('dev-menu')).toHaveCSS('background-color', expectedColor, {
      timeout: SCHEME_CHANGE_TIMEOUT_MS,
    });
  }).toPass();
}

/** Saves the page as `<name>.png` in both sizes and both colour schemes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { directory, viewport } of OUTPUTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({
        path: `${directory}/${colorScheme}/${name}.png`,
        animations: 'disabled',
        style: '[data-testid="dev-menu"] { display: none } * { outline: none !important }',
      });
    }
  }
}
