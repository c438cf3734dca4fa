import type { HapticCue, Haptics } from '@/src/services/haptics/haptics';

export function createFakeHaptics(): Haptics & { playedCues: HapticCue[] } {
  const playedCues: HapticCue[] = [];
  return { playedCues, play: (cue) => void playedCues.push(cue) };
}
