import { ERHUA, JOINING } from '@/scripts/audio/parameters';
import {
  applyFades,
  joinWithCrossfade,
  mixSignals,
  msToSamples,
  type SampleRange,
} from '@/scripts/audio/signal';
import type { SyllablePlan } from '@/scripts/audio/synthesis/prosody';
import type { RenderedSyllable } from '@/scripts/audio/synthesis/psola';

/** A syllable's plan, and the range that its voicing occupies in the speech. */
export type AlignedSyllable = { plan: SyllablePlan; voicing: SampleRange };
export type Speech = { samples: Float32Array; alignment: AlignedSyllable[] };

const CROSSFADE_LENGTH = msToSamples(JOINING.crossfadeMs);

/** Crossfades `syllable` into `suffix`. Both have the same plan, so their pulses coincide. */
export function applyErhua(syllable: RenderedSyllable, suffix: RenderedSyllable): RenderedSyllable {
  const fadeStart = msToSamples(syllable.plan.voicingMs * ERHUA.startPosition);
  const fadeEnd = msToSamples(syllable.plan.voicingMs * ERHUA.endPosition);
  const samples = joinWithCrossfade(
    syllable.samples.subarray(0, syllable.voicingStart + fadeEnd),
    suffix.samples.subarray(suffix.voicingStart + fadeStart),
    fadeEnd - fadeStart,
  );
  return { ...syllable, samples };
}

/** Places each syllable after its planned silence, or crossfades it with the previous one. */
export function joinSyllables(syllables: RenderedSyllable[]): Speech {
  const signals = [];
  const alignment = [];
  let end = 0;
  for (const [index, { plan, samples, voicingStart }] of syllables.entries()) {
    const isAfterSilence = plan.silenceBeforeMs > 0;
    const gap = isAfterSilence ? msToSamples(plan.silenceBeforeMs) : -CROSSFADE_LENGTH;
    const fadeInMs = isAfterSilence ? JOINING.fadeInAfterSilenceMs : JOINING.crossfadeMs;
    const fadeOutMs = plan.isPhraseFinal ? JOINING.phraseFadeOutMs : JOINING.crossfadeMs;

    const offset = index === 0 ? 0 : end + gap;
    end = offset + samples.length;
    signals.push({
      offset,
      samples: applyFades(samples, msToSamples(fadeInMs), msToSamples(fadeOutMs)),
    });
    alignment.push({ plan, voicing: { start: offset + voicingStart, end } });
  }
  return { samples: mixSignals(signals), alignment };
}
