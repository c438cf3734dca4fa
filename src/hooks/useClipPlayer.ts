import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/src/hooks/useServices';
import { useAppSelector } from '@/src/hooks/useStore';
import { useToast } from '@/src/hooks/useToast';
import type { ClipSource, PlaybackResult } from '@/src/services/audio/audio';
import { selectSettings } from '@/src/store/selectors';
import { chineseStrings } from '@/src/strings/chinese';

export const SLOW_SPEED = 0.75;

/**
 * Plays clips at the learner's speed. A clip that the calling component started stops when that
 * component unmounts or its screen loses focus. A control calls `preloadClip` on press-in, so that
 * its clip loads while the finger is down.
 *
 * @param onUnavailable Replaces the toast for a clip that cannot be played.
 */
export function useClipPlayer(onUnavailable?: () => void) {
  const { audio } = useServices();
  const showToast = useToast();
  const audioSpeed = useAppSelector((state) => selectSettings(state).audioSpeed);
  const [isPlaying, setIsPlaying] = useState(false);
  const playbackRef = useRef<Promise<PlaybackResult>>(undefined);

  useFocusEffect(
    useCallback(
      () => () => {
        if (playbackRef.current) audio.stop();
      },
      [audio],
    ),
  );

  async function playClip(source: ClipSource, speed?: number): Promise<PlaybackResult> {
    const playback = audio.play(source, speed ?? audioSpeed, () => setIsPlaying(true));
    playbackRef.current = playback;
    const result = await playback;
    if (playbackRef.current === playback) {
      playbackRef.current = undefined;
      setIsPlaying(false);
    }
    if (result === 'unavailable') {
      if (onUnavailable) onUnavailable();
      else showToast(chineseStrings.audioUnavailable);
    }
    return result;
  }

  return { playClip, preloadClip: audio.preload, isPlaying };
}
