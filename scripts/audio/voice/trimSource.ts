import { maxBy } from 'es-toolkit';

import {
  POP_FILTER_WINDOW_MS,
  SPLICE_CROSSFADE_MS,
  TRIMMING,
  VOICED_INITIAL_MS,
} from '@/scripts/audio/parameters';
import { frequencyToSemitones } from '@/scripts/audio/pitch';
import {
  applyFades,
  calculateEnergy,
  concatenateSignals,
  findActiveRange,
  msToSamples,
  samplesToMs,
  secondsToSamples,
  smoothSignal,
  type SampleRange,
} from '@/scripts/audio/signal';
import type { PitchFrame } from '@/scripts/audio/tools/praat';
import type { SourceAnalysis } from '@/scripts/audio/voice/sourceAnalysis';
import type { Unit } from '@/scripts/audio/voice/unit';

export type TrimmedSource = {
  unit: Unit;
  voicingMs: number;
  /** The fraction of the recorded rime that has regular voicing. */
  rimeCoverage: number;
};

/** Groups voiced frames into runs, which end at an unvoiced frame or a pitch jump. */
function findVoicedRuns(pitchFrames: PitchFrame[]): SampleRange[] {
  const runs: SampleRange[] = [];
  let previousFrequency = 0;
  for (const { time, frequency } of pitchFrames) {
    const sampleIndex = secondsToSamples(time);
    const currentRun = runs.at(-1);
    const isContinuous =
      previousFrequency > 0 &&
      Math.abs(frequencyToSemitones(frequency, previousFrequency)) <=
        TRIMMING.maxPitchJumpSemitones;
    if (currentRun && isContinuous) currentRun.end = sampleIndex;
    else if (frequency > 0) runs.push({ start: sampleIndex, end: sampleIndex });
    previousFrequency = frequency;
  }
  return runs;
}

function findSignalStart(samples: Float32Array): number {
  // The first difference emphasises weak fricatives, such as f and h.
  const difference = samples.map((sample, index) => sample - (samples[index - 1] ?? sample));
  return Math.min(
    findActiveRange(samples, TRIMMING.startThresholdDb).start,
    findActiveRange(difference, TRIMMING.differenceStartThresholdDb).start,
  );
}

/** Returns the part of a recording that precedes its first pulse, without the noise before it. */
function extractOnset(samples: Float32Array, voicingStart: number, initial: string): Float32Array {
  const signalStart = Math.min(findSignalStart(samples), voicingStart);
  const start = Math.max(signalStart - msToSamples(TRIMMING.leadInMs), 0);
  const onset = samples.subarray(start, voicingStart);

  if (initial === '' || initial in VOICED_INITIAL_MS) {
    const leadIn = onset.subarray(-msToSamples(TRIMMING.maxVoicedLeadInMs));
    return applyFades(leadIn, leadIn.length / 2, 0);
  }
  // Breath on the microphone adds a low-frequency pop that can be as loud as the vowel.
  const pop = applyFades(
    smoothSignal(onset, POP_FILTER_WINDOW_MS),
    0,
    msToSamples(SPLICE_CROSSFADE_MS),
  );
  return onset.map((sample, index) => sample - (pop[index] ?? 0));
}

/** Shortens a long, quiet tail, which would leave too little of the vowel in a short syllable. */
function limitTail(voicing: Float32Array): Float32Array {
  const tailStart = findActiveRange(voicing, TRIMMING.tailThresholdDb).end;
  return voicing.subarray(0, Math.round(tailStart / (1 - TRIMMING.maxTailRatio)));
}

/** Trims a recording to its onset and main voiced run. Returns undefined if it has no voicing. */
export function trimSource(
  { samples, pitchFrames, pulseTimes }: SourceAnalysis,
  initial: string,
): TrimmedSource | undefined {
  const runs = findVoicedRuns(pitchFrames);
  const mainRun = maxBy(runs, (run) => calculateEnergy(samples.subarray(run.start, run.end)));
  if (!mainRun) return undefined;

  const signalEnd = findActiveRange(samples, TRIMMING.endThresholdDb).end;
  const voicingEnd = Math.min(mainRun.end, signalEnd);
  const sourcePulses = pulseTimes
    .map(secondsToSamples)
    .filter((pulse) => pulse >= mainRun.start && pulse < voicingEnd);
  const [firstPulse] = sourcePulses;
  if (firstPulse === undefined) return undefined;

  const onset = extractOnset(samples, firstPulse, initial);
  const unitSamples = concatenateSignals([
    onset,
    limitTail(samples.subarray(firstPulse, voicingEnd)),
  ]);
  const voicingStart = onset.length;
  const pulses = sourcePulses
    .map((pulse) => pulse - firstPulse + voicingStart)
    .filter((pulse) => pulse < unitSamples.length);
  const initialEnd = voicingStart + msToSamples(VOICED_INITIAL_MS[initial] ?? 0);
  const rimeStart = pulses.find((pulse) => pulse >= initialEnd) ?? voicingStart;
  return {
    unit: { samples: unitSamples, voicingStart, rimeStart, pulses },
    voicingMs: samplesToMs(voicingEnd - mainRun.start),
    rimeCoverage: (voicingEnd - mainRun.start) / (signalEnd - mainRun.start),
  };
}
