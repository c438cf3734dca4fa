import type { Audio, PlaybackResult } from '@/src/services/audio/audio';

type FakeAudio = Audio & {
  playedClips: { audioFile: string; rate: number }[];
  /** A clip plays until `finishClip`, `stop` or the next `play`. */
  playingFile: string | undefined;
  preloadedFile: string | undefined;
  /** Clips that are not in the bundle. */
  missingFiles: Set<string>;
  /** Clips that are in the bundle but fail to load. */
  corruptFiles: Set<string>;
  finishClip(): void;
};

export function createFakeAudio(): FakeAudio {
  let resolvePlayback: ((result: PlaybackResult) => void) | undefined;

  function endPlayback(result: PlaybackResult) {
    audio.playingFile = undefined;
    resolvePlayback?.(result);
  }

  const audio: FakeAudio = {
    playedClips: [],
    playingFile: undefined,
    preloadedFile: undefined,
    missingFiles: new Set(),
    corruptFiles: new Set(),
    hasClip: (audioFile) => !audio.missingFiles.has(audioFile),
    stop: () => endPlayback('interrupted'),
    finishClip: () => endPlayback('finished'),
    preload(audioFile) {
      endPlayback('interrupted');
      audio.preloadedFile = audioFile;
    },
    async play(source, rate, onStart) {
      const audioFile = typeof source === 'string' ? source : source.uri;
      endPlayback('interrupted');
      if (!audio.hasClip(audioFile) || audio.corruptFiles.has(audioFile)) return 'unavailable';
      audio.playedClips.push({ audioFile, rate });
      audio.playingFile = audioFile;
      onStart?.();
      return new Promise((resolve) => {
        resolvePlayback = resolve;
      });
    },
  };
  return audio;
}
