import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAudio } from '@/src/services/audio/expoAudio';

const mockPlayer = {
  volume: 1,
  addListener: jest.fn(),
  replace: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

// The clip `7.mp3` has the asset ID 7.
jest.mock('@/src/services/audio/clipAssets', () => ({
  findClipAsset: (audioFile: string) => Number.parseInt(audioFile) || undefined,
}));

function emitStatus(status: object) {
  const [, listener] = mockPlayer.addListener.mock.lastCall;
  listener(status);
}

beforeEach(() => jest.clearAllMocks());

test('200 clips in a row use one player, which plays the last', () => {
  const audio = createExpoAudio();

  for (let assetId = 1; assetId <= 200; assetId++) void audio.play(`${assetId}.mp3`, 1);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.replace).toHaveBeenLastCalledWith(200);
  expect(mockPlayer.play).toHaveBeenCalledTimes(200);
});

test('clips play although the iOS ring switch is silent', () => {
  createExpoAudio();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('a slow clip keeps its pitch', () => {
  void createExpoAudio().play('1.mp3', 0.75);

  expect(mockPlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
});

test('a clip that plays to its end resolves as finished', async () => {
  const playback = createExpoAudio().play('1.mp3', 1);

  emitStatus({ didJustFinish: true });

  expect(await playback).toBe('finished');
});

test('the next clip interrupts the current one', async () => {
  const audio = createExpoAudio();
  const playback = audio.play('1.mp3', 1);

  void audio.play('2.mp3', 1);

  expect(await playback).toBe('interrupted');
});

test('stop pauses the player', () => {
  const audio = createExpoAudio();
  void audio.play('1.mp3', 1);

  audio.stop();

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test('a clip that is not bundled is unavailable', async () => {
  expect(await createExpoAudio().play('missing.mp3', 1)).toBe('unavailable');
});

test('a clip that fails to load is unavailable', async () => {
  const playback = createExpoAudio().play('1.mp3', 1);

  emitStatus({ error: 'Source error' });

  expect(await playback).toBe('unavailable');
});

test('a clip is unavailable if the audio session cannot be activated', async () => {
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  expect(await createExpoAudio().play('1.mp3', 1)).toBe('unavailable');
});

test('the audio session stays active between clips', () => {
  createExpoAudio();

  expect(createAudioPlayer).toHaveBeenCalledWith(null, { keepAudioSessionActive: true });
});

test('a clip plays at full volume after an interruption has lowered it', () => {
  const audio = createExpoAudio();
  mockPlayer.volume = 0.5;

  void audio.play('1.mp3', 1);

  expect(mockPlayer.volume).toBe(1);
});

test('the start is reported once, when the clip has loaded', () => {
  const onStart = jest.fn();
  void createExpoAudio().play('1.mp3', 1, onStart);

  emitStatus({ isLoaded: true, duration: 1 });
  emitStatus({ isLoaded: true, duration: 1 });

  expect(onStart).toHaveBeenCalledTimes(1);
});

test('a preloaded clip is not loaded again when it plays', () => {
  const audio = createExpoAudio();
  audio.preload('1.mp3');

  void audio.play('1.mp3', 1);

  expect(mockPlayer.replace.mock.calls).toEqual([[1]]);
});

test('preloading is silent', () => {
  createExpoAudio().preload('1.mp3');

  expect(mockPlayer.pause).toHaveBeenCalled();
  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('preloading interrupts the current clip', async () => {
  const audio = createExpoAudio();
  const playback = audio.play('1.mp3', 1);

  audio.preload('2.mp3');

  expect(await playback).toBe('interrupted');
});

test('a replay of a preloaded clip loads it from its start', () => {
  const audio = createExpoAudio();
  audio.preload('1.mp3');
  void audio.play('1.mp3', 1);

  void audio.play('1.mp3', 1);

  expect(mockPlayer.replace).toHaveBeenCalledTimes(2);
});

test('a clip whose preload failed is loaded again when it plays', () => {
  const audio = createExpoAudio();
  audio.preload('1.mp3');
  emitStatus({ error: 'Source error' });

  void audio.play('1.mp3', 1);

  expect(mockPlayer.replace).toHaveBeenCalledTimes(2);
});
