import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { BACKGROUND_AUDIO_MODE, CLIP_AUDIO_MODE } from '@/src/services/audio/audioModes';
import { findClipAsset } from '@/src/services/audio/clipAssets';
import { configurePlayer, startPlayer } from '@/src/services/audio/playerCommands';
import type {
  BackgroundAudio,
  BackgroundPlayer,
  BackgroundPlayerListener,
} from '@/src/services/backgroundAudio/backgroundAudio';

/** `playing` is also false while a clip loads and at its end. Neither is a pause. */
function isPaused({ playing, isBuffering, currentTime, duration }: AudioStatus): boolean {
  return !playing && !isBuffering && currentTime > 0 && currentTime < duration;
}

// One player is chained from clip to clip, because a playlist cannot be shown on the lock screen.
function openPlayer(listener: BackgroundPlayerListener): BackgroundPlayer {
  void setAudioModeAsync(BACKGROUND_AUDIO_MODE);
  // iOS suspends a background app whose audio session ends between two clips.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let lockScreenTitle: string | undefined;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) listener.onClipEnd();
    else if (status.playing || isPaused(status)) listener.onPlayingChange(status.playing);
  });

  function startPlayback() {
    if (!startPlayer(player)) listener.onPlayingChange(false);
  }

  function showOnLockScreen(title: string, artist: string) {
    if (lockScreenTitle === undefined) player.setActiveForLockScreen(true, { title, artist });
    else if (title !== lockScreenTitle) player.updateLockScreenMetadata({ title, artist });
    lockScreenTitle = title;
  }

  return {
    play({ audioFile, rate, title, subtitle }) {
      const asset = findClipAsset(audioFile);
      if (asset === undefined) return listener.onClipEnd();
      player.replace(asset);
      configurePlayer(player, rate);
      startPlayback();
      showOnLockScreen(title, subtitle);
    },
    pause: () => player.pause(),
    resume: startPlayback,
    close() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      void setAudioModeAsync(CLIP_AUDIO_MODE);
    },
  };
}

export function createExpoBackgroundAudio(): BackgroundAudio {
  return { openPlayer };
}
