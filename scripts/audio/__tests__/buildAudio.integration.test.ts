// Runs Praat and ffmpeg on the gcin-voice recordings.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createRequest,
  createTestProject,
  type TestProject,
} from '@/scripts/audio/__tests__/fixtures';
import { calculateActiveRms } from '@/scripts/audio/mastering';
import { decodeAudioFile } from '@/scripts/audio/recordings';
import { calculatePeak, samplesToMs } from '@/scripts/audio/signal';

const REQUEST = createRequest('hei1');
const MISSING_SYLLABLE_REQUEST = createRequest('zan2 lia3', { hanzi: '咱俩' });

let project: TestProject;
beforeEach(() => {
  project = createTestProject();
});
afterEach(() => project.deleteFiles());

/** Writes a quiet stereo tone with a second of silence on each side. */
function writeRecording(fileName: string, { seconds = 1, volume = 0.2 } = {}) {
  const filters = `sine=200:d=${seconds},volume=${volume},adelay=1000,apad=pad_dur=1`;
  const options = ['-y', '-loglevel', 'error', '-f', 'lavfi', '-i', filters, '-ac', '2'];
  execFileSync('ffmpeg', [...options, project.getRecordingPath(fileName)]);
}

describe('outputs', () => {
  test('lists the decoded duration of a clip', async () => {
    await project.runBuild([REQUEST]);
    const samples = await decodeAudioFile(project.getClipPath('hei1.mp3'));
    const durations = JSON.parse(readFileSync(project.durationsPath, 'utf8'));
    expect(Math.abs(durations['hei1.mp3'] - samplesToMs(samples.length))).toBeLessThan(3);
  });

  test('writes the silent clips without a request', async () => {
    await project.runBuild([]);
    const samples = await decodeAudioFile(project.getClipPath('silence_1000.mp3'));
    expect([samplesToMs(samples.length), calculatePeak(samples)]).toEqual([1000, 0]);
  });

  test('fails on a missing syllable, naming the text', async () => {
    await expect(project.runBuild([MISSING_SYLLABLE_REQUEST])).rejects.toThrow(
      'gcin-voice has no syllable "lia": 咱俩 (zan2lia3.mp3)',
    );
  });
});

describe('after a first build', () => {
  beforeEach(() => project.runBuild([REQUEST]));

  test('builds nothing in a clone without the cache', async () => {
    rmSync(project.cacheDirectory, { recursive: true });
    expect((await project.runBuild([REQUEST])).builtFiles).toEqual([]);
  });

  test('keeps the tone check of a clip that it does not rebuild', async () => {
    const { manifest } = await project.runBuild([REQUEST]);
    expect(manifest['hei1.mp3']?.toneCheck).toEqual({ syllableCount: 1, failures: [] });
  });

  test('rebuilds a clip whose request changed', async () => {
    const { builtFiles } = await project.runBuild([{ ...REQUEST, voice: 'secondary' }]);
    expect(builtFiles).toEqual(['hei1.mp3']);
  });

  test('rebuilds a deleted clip byte for byte, whatever else is in its batch', async () => {
    const clipPath = project.getClipPath('hei1.mp3');
    const expectedBytes = readFileSync(clipPath);
    rmSync(clipPath);
    await project.runBuild([createRequest('si4'), REQUEST]);
    expect(readFileSync(clipPath)).toEqual(expectedBytes);
  });

  test('deletes an orphaned clip and its manifest entry', async () => {
    await project.runBuild([]);
    expect(existsSync(project.getClipPath('hei1.mp3'))).toBe(false);
    expect(readFileSync(project.manifestPath, 'utf8')).not.toContain('hei1.mp3');
  });

  test('keeps files that are not clips', async () => {
    writeFileSync(path.join(project.outputDirectory, 'NOTICE.txt'), '');
    await project.runBuild([REQUEST]);
    expect(existsSync(path.join(project.outputDirectory, 'NOTICE.txt'))).toBe(true);
  });
});

describe('recordings', () => {
  test.each(['hei1.wav', 'hei1.flac', 'hei1.mp3', 'Hei1.M4A'])(
    'trims and levels %s',
    async (fileName) => {
      writeRecording(fileName);
      await project.runBuild([REQUEST]);
      const samples = await decodeAudioFile(project.getClipPath('hei1.mp3'));
      expect(samplesToMs(samples.length)).toBeCloseTo(1250, -2);
      expect(Math.abs(20 * Math.log10(calculateActiveRms(samples)) + 18)).toBeLessThan(1);
    },
  );

  test('rebuilds a clip whose recording changed', async () => {
    writeRecording('hei1.wav');
    await project.runBuild([REQUEST]);
    writeRecording('hei1.wav', { seconds: 2 });
    expect((await project.runBuild([REQUEST])).builtFiles).toEqual(['hei1.mp3']);
  });

  test('returns to synthesis when the recording is deleted', async () => {
    writeRecording('hei1.wav');
    await project.runBuild([REQUEST]);
    rmSync(project.getRecordingPath('hei1.wav'));
    const { manifest } = await project.runBuild([REQUEST]);
    expect(manifest['hei1.mp3']?.toneCheck?.syllableCount).toBe(1);
  });

  test('accepts a missing syllable in a recorded clip', async () => {
    writeRecording('zan2lia3.wav');
    const { builtFiles } = await project.runBuild([MISSING_SYLLABLE_REQUEST]);
    expect(builtFiles).toContain('zan2lia3.mp3');
  });

  test('reports a recording that matches no clip', async () => {
    writeRecording('hei.wav');
    const { unusedRecordingPaths } = await project.runBuild([]);
    expect(unusedRecordingPaths).toEqual([project.getRecordingPath('hei.wav')]);
  });

  test('rejects two recordings of one clip', async () => {
    writeRecording('hei1.wav');
    writeRecording('hei1.flac');
    await expect(project.runBuild([REQUEST])).rejects.toThrow('both replace hei1.mp3');
  });

  test.each([
    [{ volume: 0 }, 'hei1.wav is silent'],
    [{ seconds: 60 }, 'hei1.wav must last at most 30000 ms'],
  ])('rejects a recording with %o', async (options, expectedMessage) => {
    writeRecording('hei1.wav', options);
    await expect(project.runBuild([REQUEST])).rejects.toThrow(expectedMessage);
  });

  test('rejects a file that is not audio, naming it', async () => {
    writeFileSync(project.getRecordingPath('hei1.wav'), 'not audio');
    await expect(project.runBuild([REQUEST])).rejects.toThrow('hei1.wav');
  });
});
