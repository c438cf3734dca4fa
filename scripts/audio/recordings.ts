import { readdirSync } from 'node:fs';
import path from 'node:path';

import { MASTERING } from '@/scripts/audio/parameters';
import {
  applyFades,
  calculatePeak,
  dbToGain,
  findActiveRange,
  msToSamples,
  samplesToMs,
} from '@/scripts/audio/signal';
import { decodeToPcm } from '@/scripts/audio/tools/ffmpeg';
import { readPcm } from '@/scripts/audio/tools/pcm';
import { withTempDirectory } from '@/scripts/audio/tools/withTempDirectory';

const MIN_PEAK_DB = -50;
const MAX_DURATION_MS = 30_000;

/** Returns the path of each recording, keyed by the file name of the clip that it replaces. */
export function findRecordings(recordingsDirectory: string): Map<string, string> {
  const recordingPaths = new Map<string, string>();
  for (const fileName of readdirSync(recordingsDirectory)) {
    if (fileName === 'README.md' || fileName.startsWith('.')) continue;

    const audioFile = `${path.parse(fileName).name.trim().toLowerCase()}.mp3`;
    const recordingPath = path.join(recordingsDirectory, fileName);
    const duplicatePath = recordingPaths.get(audioFile);
    if (duplicatePath) {
      throw new Error(`${duplicatePath} and ${recordingPath} both replace ${audioFile}; keep one`);
    }
    recordingPaths.set(audioFile, recordingPath);
  }
  return recordingPaths;
}

export function decodeAudioFile(inputPath: string): Promise<Float32Array> {
  return withTempDirectory(async (tempDirectory) => {
    const outputPath = path.join(tempDirectory, 'decoded.pcm');
    await decodeToPcm([{ inputPath, outputPath }]);
    return readPcm(outputPath);
  });
}

/** Decodes a recording, and trims the silence before and after its speech. */
export async function loadRecording(recordingPath: string): Promise<Float32Array> {
  const samples = await decodeAudioFile(recordingPath);
  const durationMs = Math.round(samplesToMs(samples.length));
  if (durationMs > MAX_DURATION_MS) {
    throw new Error(`${recordingPath} must last at most ${MAX_DURATION_MS} ms, got ${durationMs}`);
  }
  if (calculatePeak(samples) < dbToGain(MIN_PEAK_DB)) {
    throw new Error(`${recordingPath} is silent: its peak is below ${MIN_PEAK_DB} dBFS`);
  }

  const { start, end } = findActiveRange(samples, MASTERING.recordingSilenceThresholdDb);
  const margin = msToSamples(MASTERING.recordingMarginMs);
  const leadingMargin = Math.min(margin, start);
  const trailingMargin = Math.min(margin, samples.length - end);
  const speech = samples.subarray(start - leadingMargin, end + trailingMargin);
  return applyFades(speech, leadingMargin, trailingMargin);
}
