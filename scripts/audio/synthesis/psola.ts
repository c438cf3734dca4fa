import path from 'node:path';

import { SAMPLE_RATE, TIMING } from '@/scripts/audio/parameters';
import { interpolateLinearly, semitonesToFrequency } from '@/scripts/audio/pitch';
import { concatenateSignals, msToSamples } from '@/scripts/audio/signal';
import type { SyllablePlan } from '@/scripts/audio/synthesis/prosody';
import { readPcm, writePcm } from '@/scripts/audio/tools/pcm';
import { runPraat } from '@/scripts/audio/tools/praat';
import { withTempDirectory } from '@/scripts/audio/tools/withTempDirectory';
import { capConsonant, type Unit } from '@/scripts/audio/voice/unit';

type PsolaInput = { plan: SyllablePlan; unit: Unit };
/** A syllable with its planned pitch and duration. Voicing runs from `voicingStart` to its end. */
export type RenderedSyllable = { plan: SyllablePlan; samples: Float32Array; voicingStart: number };

// Silence on both sides of the input: Praat needs a full window around the first pulse, and it
// truncates its output at three times the duration of its input.
const PADDING_LENGTH = msToSamples(100);

const formatList = (values: number[]) => values.map((value) => value.toFixed(6)).join(' ');

/** Returns the Praat job columns that give `unit` the planned pitch and duration. */
function createTiers({ plan, unit }: PsolaInput) {
  // Resampling raises the formants, pitch and speed by formantRatio; the targets compensate.
  const { baseFrequency, formantRatio } = plan.voice;
  const sourceLength = unit.samples.length - unit.voicingStart;
  const targetLength = msToSamples(plan.voicingMs) * formantRatio;

  const transitionEnd = unit.rimeStart + msToSamples(TIMING.onsetTransitionMs);
  const onsetLength = Math.min(transitionEnd - unit.voicingStart, sourceLength / 2);
  const onsetFactor = Math.min(targetLength / sourceLength, formantRatio);
  const remainderFactor = (targetLength - onsetLength * onsetFactor) / (sourceLength - onsetLength);

  const onsetPosition = (onsetLength * onsetFactor) / targetLength;
  const sourceOffsetByPosition: [number, number][] = [
    [0, 0],
    [onsetPosition, onsetLength],
    [1, sourceLength],
  ];
  const positions = [onsetPosition, ...plan.contour.map(([position]) => position)];
  const formatTimes = (sampleIndices: number[]) =>
    formatList(sampleIndices.map((index) => (PADDING_LENGTH + index) / SAMPLE_RATE));
  const onsetEnd = unit.voicingStart + onsetLength;

  return {
    pulseTimes: formatTimes(unit.pulses),
    pitchTimes: formatTimes(
      positions.map(
        (position) => unit.voicingStart + interpolateLinearly(sourceOffsetByPosition, position),
      ),
    ),
    pitchFrequencies: formatList(
      positions
        .map((position) => interpolateLinearly(plan.contour, position))
        .map((semitones) => semitonesToFrequency(semitones, baseFrequency / formantRatio)),
    ),
    durationTimes: formatTimes([unit.voicingStart - 1, unit.voicingStart, onsetEnd - 1, onsetEnd]),
    durationFactors: formatList([1, onsetFactor, onsetFactor, remainderFactor]),
    speedRatio: formantRatio,
  };
}

function removePadding({ plan, unit }: PsolaInput, output: Float32Array): RenderedSyllable {
  const start = Math.round(PADDING_LENGTH / plan.voice.formantRatio);
  const voicingStart = Math.round(unit.voicingStart / plan.voice.formantRatio);
  const samples = output.subarray(start, start + voicingStart + msToSamples(plan.voicingMs));
  return { plan, samples, voicingStart };
}

/** Imposes each plan's pitch, duration and voice on its unit, in one Praat process. */
export function resynthesizeUnits(inputs: PsolaInput[]): Promise<RenderedSyllable[]> {
  return withTempDirectory(async (tempDirectory) => {
    const jobs = inputs.map(({ plan, unit }, index) => ({
      plan,
      unit: capConsonant(unit, msToSamples(plan.maxConsonantMs * plan.voice.formantRatio)),
      pcmPath: path.join(tempDirectory, `${index}.pcm`),
    }));
    const padding = new Float32Array(PADDING_LENGTH);
    for (const { unit, pcmPath } of jobs) {
      writePcm(pcmPath, concatenateSignals([padding, unit.samples, padding]));
    }
    await runPraat(
      'resynthesize',
      jobs.map((job) => ({ pcmPath: job.pcmPath, sampleRate: SAMPLE_RATE, ...createTiers(job) })),
    );
    return jobs.map((job) => removePadding(job, readPcm(job.pcmPath)));
  });
}
