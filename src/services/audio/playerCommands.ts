import { attempt } from 'es-toolkit';
import type { AudioPlayer } from 'expo-audio';

/** Call it after each `replace`, which resets the rate. */
export function configurePlayer(player: AudioPlayer, rate: number): void {
  player.setPlaybackRate(rate, 'high');
  // An interruption halves the volume, and expo-audio does not always restore it.
  player.volume = 1;
}

/** Returns false if iOS does not activate the audio session, as during a phone call. */
export function startPlayer(player: AudioPlayer): boolean {
  const [error] = attempt(() => player.play());
  return error === null;
}
