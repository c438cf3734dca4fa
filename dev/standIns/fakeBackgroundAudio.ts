import type {
  BackgroundAudio,
  BackgroundClip,
  BackgroundPlayerListener,
} from '@/src/services/backgroundAudio/backgroundAudio';

type FakeBackgroundAudio = BackgroundAudio & {
  playedClips: BackgroundClip[];
  isPlaying: boolean;
  finishClip(): void;
  /** Pauses playback from outside the app, as a phone call or the lock screen does. */
  interruptPlayback(): void;
};

export function createFakeBackgroundAudio(): FakeBackgroundAudio {
  let openListener: BackgroundPlayerListener | undefined;

  const backgroundAudio: FakeBackgroundAudio = {
    playedClips: [],
    isPlaying: false,
    finishClip() {
      backgroundAudio.isPlaying = false;
      openListener?.onClipEnd();
    },
    interruptPlayback() {
      backgroundAudio.isPlaying = false;
      openListener?.onPlayingChange(false);
    },
    openPlayer(listener) {
      openListener = listener;
      const setPlaying = (isPlaying: boolean) => void (backgroundAudio.isPlaying = isPlaying);
      return {
        play(clip) {
          backgroundAudio.playedClips.push(clip);
          setPlaying(true);
        },
        pause: () => setPlaying(false),
        resume: () => setPlaying(true),
        close: () => setPlaying(false),
      };
    },
  };
  return backgroundAudio;
}
