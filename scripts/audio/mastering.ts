import { MASTERING } from '@/scripts/audio/parameters';
import {
  applyGain,
  calculateEnvelope,
  calculatePeak,
  calculateRms,
  concatenateSignals,
  createSilence,
  dbToGain,
} from '@/scripts/audio/signal';

/** Returns the RMS of `samples` without their pauses. */
export function calculateActiveRms(samples: Float32Array): number {
  const envelope = calculateEnvelope(samples);
  const threshold = calculatePeak(envelope) * dbToGain(MASTERING.activeThresholdDb);
  return calculateRms(envelope.filter((level) => level >= threshold));
}

/** Levels and pads speech, whether it is synthesised or recorded. */
export function masterSpeech(samples: Float32Array): Float32Array {
  const gain = Math.min(
    dbToGain(MASTERING.activeRmsDb) / calculateActiveRms(samples),
    MASTERING.maxPeak / calculatePeak(samples),
  );
  return concatenateSignals([
    createSilence(MASTERING.leadingPaddingMs),
    applyGain(samples, gain),
    createSilence(MASTERING.trailingPaddingMs),
  ]);
}
