import { setAudioModeAsync } from 'expo-audio';

import { createExpoBackgroundAudio } from '@/src/services/backgroundAudio/expoBackgroundAudio';

const mockPlayer = {
  addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  setActiveForLockScreen: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
  clearLockScreenControls: jest.fn(),
  replace: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock('@/src/services/audio/clipAssets', () => ({ findClipAsset: () => 1 }));

const clip = { audioFile: 'line.mp3', rate: 1, title: '停机', subtitle: 'dừng máy' };
const listener = { onClipEnd: jest.fn(), onPlayingChange: jest.fn() };

const openPlayer = () => createExpoBackgroundAudio().openPlayer(listener);
const emitStatus = (status: object) => mockPlayer.addListener.mock.lastCall[1](status);

beforeEach(() => jest.clearAllMocks());

test('opening a player allows background playback that pauses for calls', () => {
  openPlayer();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
      playsInSilentMode: true,
    }),
  );
});

test('the lock screen follows the clips', () => {
  const player = openPlayer();

  player.play(clip);
  player.play({ ...clip, title: '开机', subtitle: 'mở máy' });

  expect(mockPlayer.setActiveForLockScreen.mock.calls).toEqual([
    [true, { title: '停机', artist: 'dừng máy' }],
  ]);
  expect(mockPlayer.updateLockScreenMetadata.mock.calls).toEqual([
    [{ title: '开机', artist: 'mở máy' }],
  ]);
});

test.each([{ didJustFinish: true }, { error: 'Source error' }])(
  'the status %j ends the clip',
  (status) => {
    openPlayer();

    emitStatus(status);

    expect(listener.onClipEnd).toHaveBeenCalledTimes(1);
  },
);

test('a stop in the middle of a clip is reported as a pause', () => {
  openPlayer();

  emitStatus({ playing: false, currentTime: 0.4, duration: 2 });

  expect(listener.onPlayingChange).toHaveBeenCalledWith(false);
});

test('a clip that is still loading is not reported as a pause', () => {
  openPlayer();

  emitStatus({ playing: false, currentTime: 0, duration: 2 });

  expect(listener.onPlayingChange).not.toHaveBeenCalled();
});

test('a failed activation of the audio session is reported as a pause', () => {
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  openPlayer().play(clip);

  expect(listener.onPlayingChange).toHaveBeenCalledWith(false);
});

test('closing releases the player and ends background playback', () => {
  openPlayer().close();

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: false }),
  );
});
