/** `interrupted`: another clip started, or `stop` was called. */
export type PlaybackResult = 'finished' | 'interrupted' | 'unavailable';

/** The file name of a bundled clip, or a recording on the device. */
export type ClipSource = string | { uri: string };

/** Plays short clips, one at a time. */
export interface Audio {
  hasClip(audioFile: string): boolean;
  /** Interrupts the current clip and loads `audioFile` silently, so that its `play` starts sooner. */
  preload(audioFile: string): void;
  /** Interrupts the current clip, calls `onStart` once `source` has loaded, and resolves at its end. */
  play(source: ClipSource, rate: number, onStart?: () => void): Promise<PlaybackResult>;
  stop(): void;
}
