import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildAudio, getBuildPaths } from '@/scripts/audio/buildAudio';
import type { ClipRequest } from '@/scripts/audio/clipRequest';
import { SAMPLE_RATE } from '@/scripts/audio/parameters';
import { createSilence } from '@/scripts/audio/signal';
import { getClipPath } from '@/src/services/audio/clipPath';

/** Creates a word request. In `pinyin`, a comma separates phrases. */
export function createRequest(pinyin: string, overrides: Partial<ClipRequest> = {}): ClipRequest {
  return {
    audioFile: `${pinyin.replace(/\W/g, '')}.mp3`,
    hanzi: '测试',
    kind: 'word',
    voice: 'primary',
    phrases: pinyin.split(', '),
    ...overrides,
  };
}

export function createSine(durationMs: number, amplitude = 0.5, frequency = 200): Float32Array {
  return createSilence(durationMs).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
}

/** Creates an empty project in a temporary directory. */
export function createTestProject() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'vao-ca-audio-test-'));
  const paths = getBuildPaths(rootDirectory);
  mkdirSync(path.dirname(paths.requestsPath), { recursive: true });
  mkdirSync(paths.recordingsDirectory, { recursive: true });
  return {
    ...paths,
    getClipPath: (audioFile: string) => getClipPath(paths.outputDirectory, audioFile),
    getRecordingPath: (fileName: string) => path.join(paths.recordingsDirectory, fileName),
    runBuild(requests: ClipRequest[]) {
      writeFileSync(paths.requestsPath, JSON.stringify(requests));
      return buildAudio(rootDirectory);
    },
    deleteFiles: () => rmSync(rootDirectory, { recursive: true }),
  };
}
export type TestProject = ReturnType<typeof createTestProject>;
