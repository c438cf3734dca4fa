import { range } from 'es-toolkit';

import { createSine } from '@/scripts/audio/__tests__/fixtures';
import {
  calculateRms,
  concatenateSignals,
  createSilence,
  msToSamples,
  samplesToMs,
} from '@/scripts/audio/signal';
import { trimSource } from '@/scripts/audio/voice/trimSource';

const ONSET_MS = 200;
const FRICATIVE_MS = 100;
const FRICATIVE_ONSET = concatenateSignals([
  createSilence(ONSET_MS - FRICATIVE_MS),
  createSine(FRICATIVE_MS, 0.01, 6000),
]);

/** Trims `onset` followed by `voicing`, with a pitch frame and a pulse every 5 ms of the latter. */
function trimTestSource({
  initial = 's',
  onset = FRICATIVE_ONSET,
  voicing = createSine(300),
  getFrequency = (_voicingTimeMs: number) => 200,
}) {
  const timesMs = range(0, samplesToMs(voicing.length) + 1, 5);
  const pitchFrames = timesMs.map((timeMs) => ({
    time: (ONSET_MS + timeMs) / 1000,
    frequency: getFrequency(timeMs),
  }));
  const pulseTimes = pitchFrames.map(({ time }) => time);
  return trimSource(
    { samples: concatenateSignals([onset, voicing]), pitchFrames, pulseTimes },
    initial,
  );
}

test('starts 10 to 20 ms before a fricative that is 34 dB below the vowel', () => {
  const { unit } = trimTestSource({})!;
  const leadInMs = samplesToMs(unit.voicingStart) - FRICATIVE_MS;
  expect(leadInMs).toBeGreaterThanOrEqual(10);
  expect(leadInMs).toBeLessThanOrEqual(20);
});

test('keeps only 30 ms before the voicing of a nasal initial', () => {
  expect(trimTestSource({ initial: 'm' })?.unit.voicingStart).toBe(msToSamples(30));
});

test('attenuates a low-frequency pop in a voiceless initial', () => {
  const pop = createSine(ONSET_MS, 0.5, 90);
  const { unit } = trimTestSource({ initial: 'p', onset: pop })!;
  expect(calculateRms(unit.samples.subarray(0, msToSamples(180)))).toBeLessThan(
    calculateRms(pop) / 10,
  );
});

test('ends the voicing at a pitch jump', () => {
  const source = trimTestSource({ getFrequency: (timeMs) => (timeMs <= 180 ? 200 : 100) });
  expect(source).toMatchObject({ voicingMs: 180, rimeCoverage: 0.6 });
});

test('limits a quiet tail to 35% of the voicing', () => {
  const { unit } = trimTestSource({
    voicing: concatenateSignals([createSine(130), createSine(300, 0.1)]),
  })!;
  expect(samplesToMs(unit.samples.length - unit.voicingStart)).toBeCloseTo(210, -1);
});

test('returns undefined for a recording without voicing', () => {
  expect(trimTestSource({ getFrequency: () => 0 })).toBeUndefined();
});
