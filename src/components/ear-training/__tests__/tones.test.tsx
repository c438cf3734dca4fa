import { screen } from '@testing-library/react-native';

import { createAttempts, createAttemptSeed, TONE_FOUR_AS_ONE } from '@/dev/testing/earAttempts';
import { answerExercise, passExercises } from '@/dev/testing/lessonActions';
import { pressButton, readStoredData, renderApp, restartApp } from '@/dev/testing/renderApp';
import type { TestServices } from '@/dev/testing/testServices';
import { getEarDrill } from '@/src/data/earDrills';
import { getTone } from '@/src/domain/pinyin/tone';

const FIRST_DRILL_BUTTON = 'Luyện: Thanh 1 và 4';
const exercises = getEarDrill('tone', 'oneFour', []);
const exercise = exercises[0]!;
let services: TestServices;

async function openToneLevels() {
  await pressButton('Luyện tai');
  await pressButton(/^Thanh điệu/, 'tab');
}

describe('the primer', () => {
  beforeEach(async () => {
    services = await renderApp();
    await openToneLevels();
    await pressButton(/^Làm quen thanh điệu/);
  });

  test.each([
    ['Nghe mà: mắng', 'ma4.mp3'],
    ['Nghe tuī: đẩy', 'tui1.mp3'],
  ])('plays the example "%s"', async (name, expectedFile) => {
    await pressButton(name);

    expect(services.audio.playingFile).toBe(expectedFile);
  });

  test('leads to the first drill', async () => {
    await pressButton(FIRST_DRILL_BUTTON);

    expect(screen.getByText('Bạn nghe thấy thanh nào?')).toBeOnTheScreen();
  });
});

describe('the first drill', () => {
  beforeEach(async () => {
    services = await renderApp();
    await openToneLevels();
    await pressButton(FIRST_DRILL_BUTTON);
  });

  test('sets tone 1 against tone 4', () => {
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getAllByRole('radio', { name: /^Thanh [14]$/ })).toHaveLength(2);
  });

  test('plays the word and does not show it', () => {
    expect(services.audio.playingFile).toBe(exercise.audioFile);
    expect(screen.queryByText(exercise.subject.hanzi)).not.toBeOnTheScreen();
  });

  test('shows the word after the answer', async () => {
    await answerExercise(exercise);

    expect(screen.getByText(exercise.subject.hanzi)).toBeOnTheScreen();
  });

  test('stores a wrong answer as a tone attempt with the selected reading', async () => {
    await answerExercise(exercise, false);

    const selectedAnswer = exercise.options.find((option) => option !== exercise.answer);
    expect(Object.values((await readStoredData()).attempts)).toMatchObject([
      { category: 'tone', wordId: exercise.wordId, selectedAnswer },
    ]);
  });

  test('lets a learner who cannot listen skip', async () => {
    await pressButton('Không nghe được lúc này');
    await pressButton('Bỏ qua câu này');

    expect(services.audio.playingFile).toBe(exercises[1]!.audioFile);
  });

  test('has its confusions named after a restart', async () => {
    // Five of the ten words have tone 4, so seven include at least two.
    for (const item of exercises.slice(0, 7)) {
      await answerExercise(item, getTone(item.answer) === 1);
      await pressButton(/^(Tiếp tục|Đã hiểu)$/);
    }

    await restartApp();
    await openToneLevels();

    expect(screen.getByText(/^Bạn hay nhầm thanh 4 thành thanh 1/)).toBeOnTheScreen();
  });
});

test('a drill mostly plays the tone that stored attempts got wrong', async () => {
  const answers = Array(5).fill(TONE_FOUR_AS_ONE);
  const { audio } = await renderApp(createAttemptSeed(answers));
  await openToneLevels();
  await pressButton(FIRST_DRILL_BUTTON);

  await passExercises(getEarDrill('tone', 'oneFour', createAttempts(answers)));

  const toneFourClips = audio.playedClips.filter(({ audioFile }) => audioFile.endsWith('4.mp3'));
  expect(toneFourClips.length).toBeGreaterThanOrEqual(7);
});
