import { sumBy } from 'es-toolkit';

import type { Settings } from '@/src/domain/settings';
import { MINUTE_MS } from '@/src/domain/timestamp';

type Clip = { audioFile: string; durationMs: number };

/** One clip of an item's cycle. `durationMs` is its length at `rate`. */
type CycleStep = Clip & { phase: 'listen' | 'repeat' | 'listenAgain'; rate: number };

type CycleSettings = Pick<Settings, 'audioSpeed' | 'longRepeatPause'>;

function getSilenceClip(durationMs: number): Clip {
  return { audioFile: `silence_${durationMs}.mp3`, durationMs };
}

const ITEM_GAP = getSilenceClip(1000);
const LONGEST_PAUSE = getSilenceClip(8000);

/** Pauses are silent clips, because JavaScript timers stop while the screen is locked. */
export const SILENCE_CLIPS = [
  ITEM_GAP,
  ...[2000, 3000, 4000, 6000].map(getSilenceClip),
  LONGEST_PAUSE,
];

const REACTION_TIME_MS = 700;
const LONG_PAUSE_FACTOR = 2;

/** Returns the clip, a pause long enough to repeat it, the clip again, and a short gap. */
export function getCycle(clip: Clip, { audioSpeed, longRepeatPause }: CycleSettings): CycleStep[] {
  const spoken = {
    audioFile: clip.audioFile,
    durationMs: clip.durationMs / audioSpeed,
    rate: audioSpeed,
  };
  const minPauseMs =
    (spoken.durationMs + REACTION_TIME_MS) * (longRepeatPause ? LONG_PAUSE_FACTOR : 1);
  const pause = SILENCE_CLIPS.find(({ durationMs }) => durationMs >= minPauseMs) ?? LONGEST_PAUSE;
  return [
    { ...spoken, phase: 'listen' },
    { ...pause, rate: 1, phase: 'repeat' },
    { ...spoken, phase: 'listenAgain' },
    { ...ITEM_GAP, rate: 1, phase: 'listenAgain' },
  ];
}

export function calculatePlaylistMinutes(clips: Clip[], settings: CycleSettings): number {
  const steps = clips.flatMap((clip) => getCycle(clip, settings));
  return Math.ceil(sumBy(steps, (step) => step.durationMs) / MINUTE_MS);
}
