import type {
  BackgroundAudio,
  BackgroundClip,
} from '@/src/services/backgroundAudio/backgroundAudio';

/** `itemIndex` equals the item count when the playlist has ended. */
type PlaybackState = { itemIndex: number; stepIndex: number; isPlaying: boolean };

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  itemIndex: 0,
  stepIndex: 0,
  isPlaying: true,
};

type Options = {
  /** Returns the clips of an item, or none for an `itemIndex` past the last item. */
  getClips: (itemIndex: number) => BackgroundClip[];
  onStateChange: (state: PlaybackState) => void;
};

export type PlaylistPlayback = ReturnType<typeof startPlaylistPlayback>;

/** Each clip's end starts the next directly: a locked phone may run no timer and no render. */
export function startPlaylistPlayback(
  backgroundAudio: BackgroundAudio,
  { getClips, onStateChange }: Options,
) {
  let state = INITIAL_PLAYBACK_STATE;

  const player = backgroundAudio.openPlayer({
    onClipEnd() {
      const { itemIndex, stepIndex } = state;
      if (stepIndex + 1 < getClips(itemIndex).length) playStep(itemIndex, stepIndex + 1);
      else playStep(itemIndex + 1, 0);
    },
    onPlayingChange: setPlaying,
  });

  function setPlaying(isPlaying: boolean) {
    if (isPlaying === state.isPlaying) return;
    state = { ...state, isPlaying };
    onStateChange(state);
  }

  function playStep(itemIndex: number, stepIndex: number) {
    const clip = getClips(itemIndex)[stepIndex];
    state = { itemIndex, stepIndex, isPlaying: clip !== undefined };
    onStateChange(state);
    if (clip) player.play(clip);
    else player.pause();
  }

  playStep(0, 0);
  return {
    playItem: (itemIndex: number) => playStep(Math.max(itemIndex, 0), 0),
    togglePlaying() {
      setPlaying(!state.isPlaying);
      if (state.isPlaying) player.resume();
      else player.pause();
    },
    close: player.close,
  };
}
