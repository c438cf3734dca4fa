import { act, screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import {
  advanceTime,
  pressButton,
  readStoredData,
  renderApp,
  restartApp,
  setAppState,
} from '@/dev/testing/renderApp';
import { NOW_MS } from '@/dev/testing/testClock';
import { getTestLesson } from '@/dev/testing/testLesson';
import type { TestServices } from '@/dev/testing/testServices';
import { createProgress } from '@/src/domain/progress';
import { createCard } from '@/src/domain/scheduler';

const CLIPS_PER_ITEM = 4;
const { dialogue, words } = getTestLesson('basics');
const word = words[0]!;
const dueWordSeed = createProgress({ cards: [createCard(word.id, NOW_MS)] });

async function openPlayer(rowName = /Chương 1 ·/, seed?: Seed) {
  const { backgroundAudio } = await renderApp(seed);
  await pressButton('Nghe rảnh tay');
  await pressButton(rowName);
  return backgroundAudio;
}

/** Ends clips within one batch, so that no timer and no render runs between them. */
function finishClips(backgroundAudio: TestServices['backgroundAudio'], clipCount: number) {
  act(() => {
    for (let count = 0; count < clipCount; count++) backgroundAudio.finishClip();
  });
}

test('a line plays as clip, pause, clip again, and then the next line follows', async () => {
  const [firstFile, secondFile] = dialogue.lines.map((line) => line.audioFile);
  const silence = expect.stringMatching(/^silence_/);
  const backgroundAudio = await openPlayer();

  finishClips(backgroundAudio, CLIPS_PER_ITEM);

  expect(backgroundAudio.playedClips.map((clip) => clip.audioFile)).toEqual([
    firstFile,
    silence,
    firstFile,
    silence,
    secondFile,
  ]);
});

test('the screen shows the current line after playing on while locked', async () => {
  const backgroundAudio = await openPlayer();
  await setAppState('background');

  finishClips(backgroundAudio, 2 * CLIPS_PER_ITEM);
  await setAppState('active');

  expect(screen.getByText(dialogue.lines[2]!.meaningVi)).toBeOnTheScreen();
});

test('playback that a call paused can be resumed', async () => {
  const backgroundAudio = await openPlayer();
  act(() => backgroundAudio.interruptPlayback());

  await pressButton('Nghe tiếp');

  expect(backgroundAudio.isPlaying).toBe(true);
});

test('the next button skips to the next line', async () => {
  const backgroundAudio = await openPlayer();

  await pressButton('Câu sau');

  expect(backgroundAudio.playedClips.at(-1)?.audioFile).toBe(dialogue.lines[1]!.audioFile);
});

test('leaving the player stops playback', async () => {
  const backgroundAudio = await openPlayer();

  await pressButton('Thoát');

  expect(backgroundAudio.isPlaying).toBe(false);
});

test('the due words can be played', async () => {
  const backgroundAudio = await openPlayer(/^Từ đến hạn ôn/, dueWordSeed);

  expect(backgroundAudio.playedClips).toMatchObject([
    { audioFile: word.audioFile, subtitle: word.meaningVi },
  ]);
});

test('a finished playlist can be played again', async () => {
  const backgroundAudio = await openPlayer(/^Từ đến hạn ôn/, dueWordSeed);
  finishClips(backgroundAudio, CLIPS_PER_ITEM);
  await advanceTime(1000);

  await pressButton('Nghe lại từ đầu');

  expect(backgroundAudio.playedClips[CLIPS_PER_ITEM]?.audioFile).toBe(word.audioFile);
});

test('the slow speed applies from the next clip', async () => {
  const backgroundAudio = await openPlayer();
  await pressButton('Cách nghe');
  await pressButton(/^Chậm/, 'radio');

  finishClips(backgroundAudio, CLIPS_PER_ITEM);

  expect(backgroundAudio.playedClips.at(-1)?.rate).toBe(0.75);
});

test('the pause length persists over a restart', async () => {
  await openPlayer();
  await pressButton('Cách nghe');
  await pressButton(/^Chờ lâu hơn/, 'switch');

  await restartApp();

  expect((await readStoredData()).profile?.settings.longRepeatPause).toBe(true);
});
