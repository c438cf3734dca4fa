import { createRequest, createSine } from '@/scripts/audio/__tests__/fixtures';
import {
  calculatePeak,
  calculateRms,
  concatenateSignals,
  msToSamples,
  samplesToMs,
} from '@/scripts/audio/signal';
import { applyErhua, joinSyllables } from '@/scripts/audio/synthesis/joinSyllables';
import { levelSyllable } from '@/scripts/audio/synthesis/levelSyllable';
import { planSyllables } from '@/scripts/audio/synthesis/prosody';

const createConstant = (value: number): Float32Array =>
  new Float32Array(msToSamples(200)).fill(value);

function createSyllables(pinyin: string, samples = createConstant(1)) {
  return planSyllables(createRequest(pinyin)).map((plan) => ({ plan, samples, voicingStart: 0 }));
}

describe('joinSyllables', () => {
  test.each([
    ['jia1 ban1', 245],
    ['luo2 si1', 180],
  ])('starts the second syllable of %s at %d ms', (pinyin, expectedStartMs) => {
    const { alignment } = joinSyllables(createSyllables(pinyin));
    expect(alignment.map(({ voicing }) => samplesToMs(voicing.start))).toEqual([
      0,
      expectedStartMs,
    ]);
  });

  test('leaves no step at a syllable boundary', () => {
    const { samples } = joinSyllables(createSyllables('luo2 si1, jia1 ban1'));
    const steps = samples.map((sample, index) => sample - (samples[index - 1] ?? 0));
    expect(calculatePeak(steps)).toBeLessThan(0.03);
  });
});

describe('applyErhua', () => {
  test('crossfades into the suffix between 35% and 55% of the voicing', () => {
    const [syllable] = createSyllables('na3r de5');
    const { samples } = applyErhua(syllable!, { ...syllable!, samples: createConstant(-1) });
    const getSampleAt = (position: number) =>
      samples[msToSamples(syllable!.plan.voicingMs * position)];
    expect([0.34, 0.45, 0.56].map(getSampleAt)).toEqual([1, expect.closeTo(0), -1]);
  });
});

describe('levelSyllable', () => {
  test('levels a neutral tone 4 dB below a full tone', () => {
    const syllables = createSyllables('shi1 fu5', createSine(200, 0.1)).map(levelSyllable);
    const levelsDb = syllables.map(({ samples }) => 20 * Math.log10(calculateRms(samples)));
    expect(levelsDb).toEqual([expect.closeTo(0), expect.closeTo(-4)]);
  });

  test.each([
    ['kai1', 0.5],
    ['kuai4', 0.25],
  ])('leaves the tail of %s, recorded at 0.25 of the peak, at %d', (pinyin, expectedRatio) => {
    const decayingSamples = concatenateSignals([createSine(200, 0.8), createSine(200, 0.2)]);
    const [syllable] = createSyllables(pinyin, decayingSamples).map(levelSyllable);
    const getRmsAt = (timeMs: number) =>
      calculateRms(syllable!.samples.subarray(msToSamples(timeMs), msToSamples(timeMs + 20)));
    expect(getRmsAt(300) / getRmsAt(100)).toBeCloseTo(expectedRatio);
  });
});
