export type BackgroundClip = {
  audioFile: string;
  rate: number;
  /** Shown on the lock screen. */
  title: string;
  subtitle: string;
};

export type BackgroundPlayerListener = {
  /** The clip played to its end or failed to load. */
  onClipEnd(): void;
  /** Playback paused or resumed, also by the lock screen or a phone call. */
  onPlayingChange(isPlaying: boolean): void;
};

export interface BackgroundPlayer {
  play(clip: BackgroundClip): void;
  pause(): void;
  resume(): void;
  close(): void;
}

/** Playback that continues with the screen locked. */
export interface BackgroundAudio {
  openPlayer(listener: BackgroundPlayerListener): BackgroundPlayer;
}
