import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openNextLesson } from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, restartApp, setAppState } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';

const basics = getTestLesson('basics');
const cnc = getTestLesson('cnc');
const firstWord = cnc.words[0]!;
const firstLine = cnc.dialogue.lines[0]!;
const secondLine = cnc.dialogue.lines[1]!;

describe('word cards', () => {
  test('every word of Basics shows pinyin and a Vietnamese-style reading, whatever the setting', async () => {
    await openNextLesson({ settings: { activeTrackId: 'basics', showViReading: false } });

    for (const word of basics.words) {
      for (const syllable of word.syllables) {
        expect(screen.getAllByText(syllable)[0]).toBeOnTheScreen();
      }
      expect(screen.getByLabelText(`Đọc là ${word.viReading}`)).toBeOnTheScreen();
      await pressButton('Tiếp tục');
    }
  });

  test('tapping play starts the clip without any delay', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('word'));
    audio.playedClips.length = 0;

    fireEvent.press(screen.getByRole('button', { name: 'Nghe' }));

    expect(audio.playedClips).toEqual([{ audioFile: firstWord.audioFile, rate: 1 }]);
  });

  test('a clip loads while the finger is still on its button', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('word'));

    fireEvent(screen.getByRole('button', { name: 'Nghe cả câu' }), 'pressIn');
    await advanceTime(0);

    expect(audio.preloadedFile).toBe(firstWord.example.audioFile);
  });

  test('a missing clip is reported', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('word'));
    audio.missingFiles.add(firstWord.audioFile);

    await pressButton('Nghe');

    expect(screen.getByText('Không có âm thanh')).toBeOnTheScreen();
  });

  test('two taps on continue, 100 ms apart, advance one step', async () => {
    await openNextLesson(cnc.createStepSeed('word'));

    fireEvent.press(screen.getByRole('button', { name: 'Tiếp tục' }));
    await advanceTime(100);
    await pressButton('Tiếp tục');

    expect(screen.getByText('Từ mới 2 / 8')).toBeOnTheScreen();
  });

  test('the previous card can be opened again', async () => {
    await openNextLesson(cnc.createStepSeed('tip'));

    await pressButton('Xem lại bước trước');

    expect(screen.getByText('Từ mới 8 / 8')).toBeOnTheScreen();
  });
});

describe('speed', () => {
  test('changing the speed starts no clip', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('word'));
    audio.playedClips.length = 0;

    await pressButton('Tốc độ đọc 1×');

    expect(audio.playedClips).toEqual([]);
  });

  test('the next clip plays at the changed speed', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('word'));

    await pressButton('Tốc độ đọc 1×');
    await pressButton('Tiếp tục');

    expect(audio.playedClips.at(-1)).toEqual({ audioFile: cnc.words[1]!.audioFile, rate: 0.75 });
  });
});

describe('dialogue', () => {
  test('each line plays as it appears', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('dialogue'));

    await pressButton('Câu tiếp');

    expect(audio.playedClips.map((clip) => clip.audioFile)).toEqual([
      firstLine.audioFile,
      secondLine.audioFile,
    ]);
  });

  test('a screen reader announces each line as it appears', async () => {
    await openNextLesson(cnc.createStepSeed('dialogue'));

    await pressButton('Câu tiếp');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `${secondLine.role}: ${secondLine.meaningVi}`,
    );
  });

  test('tapping a word shows its meaning', async () => {
    const token = firstLine.tokens[0]!;
    await openNextLesson(cnc.createStepSeed('dialogue'));

    await pressButton(token.hanzi);

    expect(screen.getByText(token.meaningVi)).toBeOnTheScreen();
  });

  test('of three words tapped quickly, only the last is heard', async () => {
    const tokens = firstLine.tokens.slice(0, 3);
    const { audio } = await openNextLesson(cnc.createStepSeed('dialogue'));

    for (const token of tokens) fireEvent.press(screen.getByRole('button', { name: token.hanzi }));
    await advanceTime(0);

    expect(audio.playingFile).toBe(tokens[2]!.audioFile);
  });

  test('locking the phone stops the line', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('dialogue'));

    await setAppState('background');

    expect(audio.playingFile).toBeUndefined();
  });

  test('an app that is killed in the background resumes at the same line', async () => {
    await openNextLesson(cnc.createStepSeed('dialogue'));
    await pressButton('Câu tiếp');
    await setAppState('background');

    const { audio } = await restartApp();
    await pressButton('Học tiếp');

    expect(audio.playingFile).toBe(secondLine.audioFile);
  });
});

describe('leaving', () => {
  test('declining the confirmation keeps the lesson open', async () => {
    await openNextLesson(cnc.createStepSeed('dialogue'));

    await pressButton('Thoát');
    await pressButton('Học tiếp');

    expect(screen.getByText(firstLine.meaningVi)).toBeOnTheScreen();
  });

  test('leaving stops the clip', async () => {
    const { audio } = await openNextLesson(cnc.createStepSeed('dialogue'));
    await pressButton(firstLine.tokens[0]!.hanzi);

    await pressButton('Thoát');
    await pressButton('Dừng lại');

    expect(audio.playingFile).toBeUndefined();
  });
});
