import {
  createAttempts,
  createAttemptSeed,
  createDrillAnswers,
  getNumberScenario,
  TONE_FOUR_AS_ONE,
} from '@/dev/testing/earAttempts';
import { getKeyNames } from '@/dev/testing/exerciseTaps';
import { clickButton, openApp } from '@/e2e/support/app';
import { answerExercise, passExercises } from '@/e2e/support/lesson';
import { captureScreen, SCREENSHOT_NOW_MS, test } from '@/e2e/support/screenshots';
import { getEarDrill } from '@/src/data/earDrills';

for (const [name, levelId, answer, entry] of [
  ['number', 'thousands', '1.500', '1005'],
  ['time', 'times', '7:30', '730'],
] as const) {
  test(`${name} by ear`, async ({ page }) => {
    const { rowName, answers } = getNumberScenario(levelId, answer);
    const seed = createAttemptSeed(answers, SCREENSHOT_NOW_MS);
    await openApp(page, { ...seed, settings: { activeTrackId: 'cnc' } });
    await clickButton(page, 'Luyện tai');
    await clickButton(page, rowName);
    await captureScreen(page, `ear-${name}-empty`);
    for (const keyName of getKeyNames(entry)) await clickButton(page, keyName);
    await captureScreen(page, `ear-${name}`);
    await clickButton(page, 'Kiểm tra');
    await captureScreen(page, `ear-${name}-feedback`);
  });
}

test('first use, primer and single tones', async ({ page }) => {
  const exercises = getEarDrill('tone', 'oneFour', []);
  await openApp(page);
  await clickButton(page, 'Luyện tai');
  await captureScreen(page, 'ear-first-use');
  await clickButton(page, /^Thanh điệu/, 'tab');
  await clickButton(page, /^Làm quen thanh điệu/);
  await captureScreen(page, 'ear-primer');
  await page.getByText('Âm bật hơi').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'ear-primer-aspiration');
  await page.getByText('Cách đọc kiểu Việt').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'ear-primer-reading');
  await clickButton(page, /^Luyện: /);
  await captureScreen(page, 'ear-tone');
  await passExercises(page, exercises);
  await captureScreen(page, 'ear-summary');
});

test('progress and tone pairs', async ({ page }) => {
  const answers = [
    ...createDrillAnswers('number', 'ones', 10),
    ...createDrillAnswers('number', 'tens', 8),
    ...createDrillAnswers('number', 'times', 6),
    ...[TONE_FOUR_AS_ONE, TONE_FOUR_AS_ONE],
    ...createDrillAnswers('tone', 'oneFour', 8),
    ...createDrillAnswers('tone', 'twoThree', 9),
  ];
  const [exercise] = getEarDrill('tone', 'allPairs', createAttempts(answers));
  const seed = createAttemptSeed(answers, SCREENSHOT_NOW_MS);
  await openApp(page, { ...seed, settings: { activeTrackId: 'qc' } });
  await clickButton(page, 'Luyện tai');
  await captureScreen(page, 'ear-number-levels');
  await clickButton(page, /^Thanh điệu/, 'tab');
  await captureScreen(page, 'ear-tone-levels');
  await clickButton(page, /^Ghép cả bốn thanh/);
  await captureScreen(page, 'ear-tone-pair');
  await answerExercise(page, exercise!, false);
  await captureScreen(page, 'ear-tone-pair-wrong');
});
