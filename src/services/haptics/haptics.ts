export type HapticCue = 'success' | 'error' | 'selection';

export interface Haptics {
  play(cue: HapticCue): void;
}
