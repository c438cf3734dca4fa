// Runs Praat and ffmpeg on the gcin-voice recordings.
import { median } from 'es-toolkit';

import {
  createRequest,
  createTestProject,
  type TestProject,
} from '@/scripts/audio/__tests__/fixtures';
import type { Manifest } from '@/scripts/audio/manifest';
import { planSyllables } from '@/scripts/audio/synthesis/prosody';
import { synthesizeSpeech } from '@/scripts/audio/synthesis/synthesizeSpeech';
import { checkTones, trackPitch } from '@/scripts/audio/toneCheck';
import { loadVoiceBank } from '@/scripts/audio/voice/voiceBank';

const MONOSYLLABLES = ['tang1', 'tang2', 'tang3', 'tang4'];
const WORD_REQUESTS = [
  ...MONOSYLLABLES.map((pinyin) => createRequest(pinyin)),
  ...['an1 quan2 mao4', 'shi1 fu5', 'na3r', 'gei3', 'mu2 ju4', 'fa1'].map((pinyin) =>
    createRequest(pinyin),
  ),
  createRequest('tang1', { voice: 'secondary', audioFile: 'tang1_secondary.mp3' }),
];
const SENTENCE_REQUEST = createRequest('shi1 fu5, gei3 ni3', { kind: 'sentence' });

let project: TestProject;
let manifest: Manifest;
beforeAll(async () => {
  project = createTestProject();
  ({ manifest } = await project.runBuild([...WORD_REQUESTS, SENTENCE_REQUEST]));
});
afterAll(() => project.deleteFiles());

test.each(WORD_REQUESTS)('passes the tone check on $audioFile', ({ audioFile }) => {
  expect(manifest[audioFile]?.toneCheck?.failures).toEqual([]);
});

test('builds a sentence without a tone check', () => {
  expect(manifest[SENTENCE_REQUEST.audioFile]).toEqual({
    fingerprint: expect.any(String),
    durationMs: expect.any(Number),
  });
});

test.each(MONOSYLLABLES)(
  "fails the clip of %s against every other tone's contour",
  async (pinyin) => {
    const request = createRequest(pinyin);
    const voiceBank = await loadVoiceBank([request], project.cacheDirectory);
    const [speech] = await synthesizeSpeech([request], voiceBank);
    const { voicing } = speech!.alignment[0]!;
    const [pitchTrack] = await trackPitch([project.getClipPath(request.audioFile)]);

    const passingSyllables = MONOSYLLABLES.filter((candidate) => {
      const alignment = planSyllables(createRequest(candidate)).map((plan) => ({ plan, voicing }));
      return checkTones(alignment, pitchTrack!).failures.length === 0;
    });

    expect(passingSyllables).toEqual([pinyin]);
  },
);

test.each([
  ['tang1.mp3', 164],
  ['tang1_secondary.mp3', 249],
])('voices %s at %d Hz', async (audioFile, expectedFrequency) => {
  const [pitchTrack] = await trackPitch([project.getClipPath(audioFile)]);
  const frequencies = pitchTrack!.map(({ frequency }) => frequency).filter(Boolean);
  expect(median(frequencies)).toBeCloseTo(expectedFrequency, -1);
});
