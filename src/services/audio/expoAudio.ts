import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Audio, PlaybackResult } from '@/src/services/audio/audio';
import { CLIP_AUDIO_MODE } from '@/src/services/audio/audioModes';
import { findClipAsset } from '@/src/services/audio/clipAssets';
import { configurePlayer, startPlayer } from '@/src/services/audio/playerCommands';

type Playback = { resolve: (result: PlaybackResult) => void; onStart?: () => void };

/** One native player serves every clip for the life of the app. */
export function createExpoAudio(): Audio {
  // By default iOS deactivates the audio session 100 ms after a pause or a clip's end. That would
  // stop a recording that has just started, or a next clip that is still loading.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let playback: Playback | undefined;
  let preloadedFile: string | undefined;

  function endPlayback(result: PlaybackResult) {
    playback?.resolve(result);
    playback = undefined;
  }

  function reportStart() {
    if (!playback) return;
    playback.onStart?.();
    playback.onStart = undefined;
  }

  function reportError() {
    preloadedFile = undefined;
    endPlayback('unavailable');
  }

  function stopPlayback() {
    player.pause();
    endPlayback('interrupted');
  }

  void setAudioModeAsync(CLIP_AUDIO_MODE);
  player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) reportError();
    else if (status.didJustFinish) endPlayback('finished');
    else if (status.isLoaded && status.duration > 0) reportStart();
  });

  return {
    hasClip: (audioFile) => findClipAsset(audioFile) !== undefined,
    stop: stopPlayback,
    preload(audioFile) {
      const asset = findClipAsset(audioFile);
      if (asset === undefined) return;
      stopPlayback();
      player.replace(asset);
      preloadedFile = audioFile;
    },
    async play(source, rate, onStart) {
      const asset = typeof source === 'string' ? findClipAsset(source) : source;
      if (asset === undefined) {
        stopPlayback();
        return 'unavailable';
      }
      endPlayback('interrupted');
      if (source !== preloadedFile) player.replace(asset);
      preloadedFile = undefined;
      configurePlayer(player, rate);
      if (!startPlayer(player)) return 'unavailable';
      return new Promise((resolve) => {
        playback = { resolve, onStart };
      });
    },
  };
}
