import { createRequest } from '@/scripts/audio/__tests__/fixtures';
import type { BuildResult } from '@/scripts/audio/buildAudio';
import { createReport } from '@/scripts/audio/report';

function createBuildResult(failureCount: number): BuildResult {
  const failures = Array<string>(failureCount).fill('kai1: 50% of the rime is voiced');
  return {
    requests: [createRequest('kai1', { hanzi: '开' })],
    manifest: {
      'kai1.mp3': { fingerprint: '', durationMs: 500, toneCheck: { syllableCount: 100, failures } },
    },
    builtFiles: [],
    deletedFiles: [],
    unusedRecordingPaths: ['kai.wav'],
    totalBytes: 25_400_000,
  };
}

test('passes when 97% of word syllables pass', () => {
  expect(createReport(createBuildResult(3)).hasPassed).toBe(true);
});

test('fails when 96% of word syllables pass', () => {
  expect(createReport(createBuildResult(4)).hasPassed).toBe(false);
});

test.each([
  'Tone failure in 开 (kai1.mp3), kai1: 50% of the rime is voiced',
  'Warning: kai.wav matches no clip',
  'Size: 25.4 MB',
  'Tone check: 99 of 100 word syllables pass',
])('reports "%s"', (expectedText) => {
  expect(createReport(createBuildResult(1)).text).toContain(expectedText);
});
