import { SAMPLE_RATE } from '@/scripts/audio/parameters';

/** A range of sample indices; `end` is exclusive. */
export type SampleRange = { start: number; end: number };

export const msToSamples = (durationMs: number) => Math.round((durationMs * SAMPLE_RATE) / 1000);
export const samplesToMs = (sampleCount: number) => (sampleCount * 1000) / SAMPLE_RATE;
export const secondsToSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
export const dbToGain = (decibels: number) => 10 ** (decibels / 20);

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(msToSamples(durationMs));
}

export function concatenateSignals(parts: Float32Array[]): Float32Array {
  const result = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  return samples.map((sample) => sample * gain);
}

export function calculatePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function calculateEnergy(samples: Float32Array): number {
  return samples.reduce((energy, sample) => energy + sample * sample, 0);
}

export function calculateRms(samples: Float32Array): number {
  return Math.sqrt(calculateEnergy(samples) / samples.length);
}

function calculateMovingAverage(values: Float32Array, radius: number): Float32Array {
  const averages = new Float32Array(values.length);
  let windowSum = 0;
  for (let index = -radius; index < values.length; index++) {
    windowSum += (values[index + radius] ?? 0) - (values[index - radius - 1] ?? 0);
    if (index >= 0) averages[index] = windowSum / (2 * radius + 1);
  }
  return averages;
}

/** Low-passes `values` with a triangular window of `windowMs`, without delaying them. */
export function smoothSignal(values: Float32Array, windowMs: number): Float32Array {
  const radius = msToSamples(windowMs / 4);
  return calculateMovingAverage(calculateMovingAverage(values, radius), radius);
}

/** Returns the RMS level at each sample, over a window of `windowMs`. */
export function calculateEnvelope(samples: Float32Array, windowMs = 20): Float32Array {
  const squares = samples.map((sample) => sample * sample);
  // Rounding in the running sum can leave a slightly negative power in silence.
  return smoothSignal(squares, windowMs).map((power) => Math.sqrt(Math.max(power, 0)));
}

/** Returns the range from the first to the last sample whose level reaches peak + `thresholdDb`. */
export function findActiveRange(samples: Float32Array, thresholdDb: number): SampleRange {
  const envelope = calculateEnvelope(samples);
  const threshold = calculatePeak(envelope) * dbToGain(thresholdDb);
  const isActive = (level: number) => level >= threshold;
  return { start: envelope.findIndex(isActive), end: envelope.findLastIndex(isActive) + 1 };
}

function getFadeGain(distanceFromEdge: number, fadeLength: number): number {
  if (distanceFromEdge >= fadeLength) return 1;
  return 0.5 - 0.5 * Math.cos((Math.PI * (distanceFromEdge + 0.5)) / fadeLength);
}

/** Applies raised-cosine fades. Lengths are in samples. */
export function applyFades(
  samples: Float32Array,
  fadeInLength: number,
  fadeOutLength: number,
): Float32Array {
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) =>
      sample * getFadeGain(index, fadeInLength) * getFadeGain(lastIndex - index, fadeOutLength),
  );
}

/** Sums signals, each starting at its `offset`. */
export function mixSignals(signals: { samples: Float32Array; offset: number }[]): Float32Array {
  const length = Math.max(...signals.map(({ samples, offset }) => offset + samples.length));
  const result = new Float32Array(length);
  for (const { samples, offset } of signals) {
    samples.forEach((sample, index) => {
      result[offset + index] = (result[offset + index] ?? 0) + sample;
    });
  }
  return result;
}

/** Joins two signals, overlapping the end of `first` and the start of `second`. */
export function joinWithCrossfade(
  first: Float32Array,
  second: Float32Array,
  overlapLength: number,
): Float32Array {
  return mixSignals([
    { samples: applyFades(first, 0, overlapLength), offset: 0 },
    { samples: applyFades(second, overlapLength, 0), offset: first.length - overlapLength },
  ]);
}
