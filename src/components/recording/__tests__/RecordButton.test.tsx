import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { FAKE_RECORDING_URI } from '@/dev/standIns/fakeVoiceRecorder';
import { openNextLesson } from '@/dev/testing/lessonActions';
import { advanceTime, pressButton, waitForIdle } from '@/dev/testing/renderApp';
import { getTestLesson } from '@/dev/testing/testLesson';
import type { TestServices } from '@/dev/testing/testServices';
import { MAX_RECORDING_MS } from '@/src/components/recording/useVoiceComparison';

const word = getTestLesson('basics').words[0]!;
let services: TestServices;

async function finishClip() {
  services.audio.finishClip();
  await waitForIdle();
}

beforeEach(async () => {
  services = await openNextLesson({});
});

test('the microphone is not requested before its first use', () => {
  expect(services.voiceRecorder.permissionRequestCount).toBe(0);
});

test('the recording plays right after the model clip', async () => {
  await pressButton('Ghi âm giọng bạn');
  await pressButton('Dừng ghi âm');
  await finishClip();

  const lastFiles = services.audio.playedClips.slice(-2).map((clip) => clip.audioFile);
  expect(lastFiles).toEqual([word.audioFile, FAKE_RECORDING_URI]);
});

test('a recording stops by itself', async () => {
  await pressButton('Ghi âm giọng bạn');

  await advanceTime(MAX_RECORDING_MS);

  expect(services.voiceRecorder.isRecording).toBe(false);
});

test('the recording is deleted after it has played', async () => {
  await pressButton('Ghi âm giọng bạn');
  await pressButton('Dừng ghi âm');

  await finishClip();
  await finishClip();

  expect(services.voiceRecorder.storedUris.size).toBe(0);
});

test('leaving the card deletes an unfinished recording', async () => {
  await pressButton('Ghi âm giọng bạn');

  await pressButton('Tiếp tục');

  expect(services.voiceRecorder).toMatchObject({ isRecording: false, storedUris: new Set() });
});

test('a tap during the comparison stops it', async () => {
  await pressButton('Ghi âm giọng bạn');
  await pressButton('Dừng ghi âm');

  await pressButton('Dừng nghe');

  expect(services.audio.playingFile).toBeUndefined();
});

describe('while the permission request is pending', () => {
  const REQUEST_DURATION_MS = 2000;

  beforeEach(async () => {
    jest
      .spyOn(services.voiceRecorder, 'requestPermission')
      .mockImplementation(() => delay(REQUEST_DURATION_MS).then(() => true));
    await pressButton('Ghi âm giọng bạn');
  });

  test('a second tap does not end the recording', async () => {
    await pressButton('Ghi âm giọng bạn');
    await advanceTime(REQUEST_DURATION_MS);

    expect(services.voiceRecorder.isRecording).toBe(true);
  });

  test("leaving the card does not stop the next card's clip", async () => {
    await pressButton('Tiếp tục');
    await advanceTime(REQUEST_DURATION_MS);

    expect(services.audio.playingFile).toBe(getTestLesson('basics').words[1]!.audioFile);
  });
});

test('a denied microphone permission is explained', async () => {
  services.voiceRecorder.isPermissionGranted = false;

  await pressButton('Ghi âm giọng bạn');

  expect(screen.getByText('Cần bật micro')).toBeOnTheScreen();
});
