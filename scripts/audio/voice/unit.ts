import { SPLICE_CROSSFADE_MS } from '@/scripts/audio/parameters';
import { joinWithCrossfade, msToSamples } from '@/scripts/audio/signal';

/** A trimmed syllable, the input of PSOLA. Its voicing runs from `voicingStart` to its end. */
export type Unit = {
  samples: Float32Array;
  /** The sample index of the first glottal pulse. */
  voicingStart: number;
  /** The sample index of the pulse that ends the initial: `voicingStart`, unless that is voiced. */
  rimeStart: number;
  /** The sample indices of the glottal pulses. */
  pulses: number[];
};

const CROSSFADE_LENGTH = msToSamples(SPLICE_CROSSFADE_MS);

/** Joins the initial consonant of `unit` to the rime of `donor`, aligned on a pulse of each. */
export function replaceRime(unit: Unit, donor: Unit): Unit {
  const overlapBeforePulse = Math.min(CROSSFADE_LENGTH / 2, unit.rimeStart, donor.rimeStart);
  const donorShift = unit.rimeStart - donor.rimeStart;
  return {
    ...unit,
    samples: joinWithCrossfade(
      unit.samples.subarray(0, unit.rimeStart - overlapBeforePulse + CROSSFADE_LENGTH),
      donor.samples.subarray(donor.rimeStart - overlapBeforePulse),
      CROSSFADE_LENGTH,
    ),
    pulses: [
      ...unit.pulses.filter((pulse) => pulse < unit.rimeStart),
      ...donor.pulses
        .filter((pulse) => pulse >= donor.rimeStart)
        .map((pulse) => pulse + donorShift),
    ],
  };
}

/** Cuts a consonant to `maxLength` samples in its middle, which keeps its burst and its release. */
export function capConsonant(unit: Unit, maxLength: number): Unit {
  const excessLength = unit.voicingStart - maxLength;
  if (excessLength <= 0) return unit;

  const cutStart = Math.round(maxLength / 2);
  return {
    samples: joinWithCrossfade(
      unit.samples.subarray(0, cutStart + CROSSFADE_LENGTH),
      unit.samples.subarray(cutStart + excessLength),
      CROSSFADE_LENGTH,
    ),
    voicingStart: maxLength,
    rimeStart: unit.rimeStart - excessLength,
    pulses: unit.pulses.map((pulse) => pulse - excessLength),
  };
}
