import { range } from 'es-toolkit';

import { createRequest } from '@/scripts/audio/__tests__/fixtures';
import { semitonesToFrequency } from '@/scripts/audio/pitch';
import { msToSamples } from '@/scripts/audio/signal';
import { planSyllables } from '@/scripts/audio/synthesis/prosody';
import { checkTones } from '@/scripts/audio/toneCheck';

const TONE_1_SEMITONES = 3.8;

/** Checks a 1 s tone 1 syllable against a level pitch track of 100 frames. */
function getFailures({ errorSemitones = 0, voicedPercent = 100 }) {
  const voicing = { start: 0, end: msToSamples(1000) };
  const alignment = planSyllables(createRequest('kai1')).map((plan) => ({ plan, voicing }));
  const frequency = semitonesToFrequency(TONE_1_SEMITONES + errorSemitones, 132);
  const pitchTrack = range(100).map((index) => ({
    time: 0.065 + index * 0.01,
    frequency: index < voicedPercent ? frequency : 0,
  }));
  return checkTones(alignment, pitchTrack).failures;
}

test('passes a syllable within 1 semitone of its contour', () => {
  expect(getFailures({ errorSemitones: 0.95 })).toEqual([]);
});

test('fails a syllable more than 1 semitone from its contour', () => {
  expect(getFailures({ errorSemitones: -1.05 })).toEqual([
    'kai1: median distance from the contour is 1.05 semitones',
  ]);
});

test('passes a syllable whose rime is 70% voiced', () => {
  expect(getFailures({ voicedPercent: 70 })).toEqual([]);
});

test.each([69, 0])('fails a syllable whose rime is %d percent voiced', (voicedPercent) => {
  expect(getFailures({ voicedPercent })).toEqual([`kai1: ${voicedPercent}% of the rime is voiced`]);
});
