import { getTestLesson } from '@/dev/testing/testLesson';
import { clickButton, openApp } from '@/e2e/support/app';
import { answerExercise, passExercises } from '@/e2e/support/lesson';
import { captureScreen, test } from '@/e2e/support/screenshots';

const basics = getTestLesson('basics');
const electronics = getTestLesson('electronics');
const cnc = getTestLesson('cnc');
const qc = getTestLesson('qc');

test('word card', async ({ page }) => {
  await openApp(page, basics.createStepSeed('word'));
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'lesson-word');
  await clickButton(page, 'Tiếp tục');
  await clickButton(page, 'Thoát');
  await captureScreen(page, 'lesson-leave');
});

test('tip', async ({ page }) => {
  await openApp(page, electronics.createStepSeed('tip'));
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'lesson-tip');
});

test('dialogue', async ({ page }) => {
  await openApp(page, cnc.createStepSeed('dialogue'));
  await clickButton(page, 'Vào học');
  await clickButton(page, 'Câu tiếp');
  await clickButton(page, 'Câu tiếp');
  await captureScreen(page, 'lesson-dialogue');
  await page
    .getByRole('button', { name: cnc.dialogue.lines[2]!.tokens[1]!.hanzi, exact: true })
    .last()
    .click();
  await captureScreen(page, 'lesson-dialogue-word');
});

for (const [name, type, testLesson, isCorrect] of [
  ['meaning', 'meaning', electronics, true],
  ['listening', 'listening', cnc, false],
  ['reading', 'reading', cnc, false],
  ['fill-blank', 'fillBlank', basics, false],
  ['match', 'match', electronics, false],
  ['order', 'order', qc, true],
] as const) {
  test(`${name} exercise`, async ({ page }) => {
    const exercise = testLesson.getExercise(type);
    await openApp(page, testLesson.createExerciseSeed(exercise));
    await clickButton(page, 'Vào học');
    await captureScreen(page, `exercise-${name}`);
    await answerExercise(page, exercise, isCorrect);
    await captureScreen(page, `exercise-${name}-${isCorrect ? 'correct' : 'wrong'}`);
  });
}

test('muted device', async ({ page }) => {
  await openApp(page, cnc.createExerciseSeed(cnc.getExercise('listening')));
  await page.evaluate(() => (devStandIns.deviceVolume.volume = 0));
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'exercise-muted');
});

test('missing audio', async ({ page }) => {
  await page.route(/\.mp3/, (route) => route.abort());
  await openApp(page, cnc.createExerciseSeed(cnc.getExercise('listening')));
  await clickButton(page, 'Vào học');
  await captureScreen(page, 'exercise-no-audio');
});

test('summary', async ({ page }) => {
  const lastExercise = cnc.exercises.at(-1)!;
  await openApp(page, cnc.createExerciseSeed(lastExercise));
  await clickButton(page, 'Vào học');
  await passExercises(page, [lastExercise]);
  await captureScreen(page, 'lesson-summary');
});

test('recording', async ({ page, context }) => {
  await openApp(page, qc.createStepSeed('word'));
  await clickButton(page, 'Vào học');
  await clickButton(page, 'Ghi âm giọng bạn');
  await page.getByText('Cần bật micro').waitFor();
  await captureScreen(page, 'recording-denied');
  await clickButton(page, 'Thôi');
  await context.grantPermissions(['microphone']);
  await clickButton(page, 'Ghi âm giọng bạn');
  await page.getByText('Bạn đọc đi').waitFor();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await captureScreen(page, 'recording');
});

test('comparing a recording with the model', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  // Clips stay paused, which holds each phase until `finishClip` seeks to the clip's end.
  await page.addInitScript(() => {
    HTMLMediaElement.prototype.play = async function () {
      addEventListener('finishClip', () => (this.currentTime = this.duration), { once: true });
    };
  });
  await openApp(page, qc.createStepSeed('word'));
  await clickButton(page, 'Vào học');
  await clickButton(page, 'Ghi âm giọng bạn');
  await page.getByText('Giọng mẫu').waitFor();
  await captureScreen(page, 'recording-model');
  await page.evaluate(() => dispatchEvent(new Event('finishClip')));
  await page.getByText('Giọng bạn', { exact: true }).waitFor();
  await captureScreen(page, 'recording-own');
});
