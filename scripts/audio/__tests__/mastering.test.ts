import { createSine } from '@/scripts/audio/__tests__/fixtures';
import { masterSpeech } from '@/scripts/audio/mastering';
import {
  calculatePeak,
  calculateRms,
  concatenateSignals,
  createSilence,
  msToSamples,
} from '@/scripts/audio/signal';

test('levels speech to -18 dBFS, whatever the length of its pauses', () => {
  const speech = concatenateSignals([
    createSine(1000, 0.01),
    createSilence(3000),
    createSine(1000, 0.01),
  ]);
  const firstSecond = masterSpeech(speech).subarray(msToSamples(60), msToSamples(1060));
  expect(20 * Math.log10(calculateRms(firstSecond))).toBeCloseTo(-18, 0);
});

test('limits the peak to 0.84', () => {
  const speech = createSine(500, 0.01);
  speech[1000] = 1;
  expect(calculatePeak(masterSpeech(speech))).toBeCloseTo(0.84);
});

test('pads speech with 60 ms before and 120 ms after', () => {
  const samples = masterSpeech(new Float32Array(msToSamples(500)).fill(0.1));
  expect(samples.findIndex((sample) => sample > 0)).toBe(msToSamples(60));
  expect(samples).toHaveLength(msToSamples(680));
});
