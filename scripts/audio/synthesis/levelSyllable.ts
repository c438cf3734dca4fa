import { JOINING } from '@/scripts/audio/parameters';
import {
  applyGain,
  calculateEnvelope,
  calculatePeak,
  calculateRms,
  concatenateSignals,
  dbToGain,
} from '@/scripts/audio/signal';
import type { RenderedSyllable } from '@/scripts/audio/synthesis/psola';
import { NEUTRAL_TONE } from '@/src/domain/pinyin/tone';

// Several periods of the lowest pitch, so that the gain does not follow single pulses.
const ENVELOPE_WINDOW_MS = 70;

/** Counters the decay of a syllable that was recorded in isolation. */
function restoreDecay(voicing: Float32Array): Float32Array {
  const envelope = calculateEnvelope(voicing, ENVELOPE_WINDOW_MS);
  const peakLevel = calculatePeak(envelope);
  const peakIndex = envelope.indexOf(peakLevel);
  const maxGain = dbToGain(JOINING.maxDecayRestorationDb);
  return voicing.map((sample, index) => {
    if (index <= peakIndex) return sample;
    const decay = peakLevel / (envelope[index] ?? peakLevel);
    return sample * Math.min(decay ** JOINING.decayRestorationRatio, maxGain);
  });
}

/** Scales a syllable so that its voicing has an RMS of 1, or less for a neutral tone. */
export function levelSyllable({ plan, samples, voicingStart }: RenderedSyllable): RenderedSyllable {
  const { tone } = plan.syllable;
  const consonant = samples.subarray(0, voicingStart);
  const originalVoicing = samples.subarray(voicingStart);
  const voicing =
    plan.isPhraseFinal && tone === 4 ? originalVoicing : restoreDecay(originalVoicing);

  const targetRms = tone === NEUTRAL_TONE ? dbToGain(JOINING.neutralToneGainDb) : 1;
  const gain = targetRms / calculateRms(voicing);
  return { plan, voicingStart, samples: applyGain(concatenateSignals([consonant, voicing]), gain) };
}
