import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zip } from 'es-toolkit';
import { z } from 'zod';

import { SAMPLE_RATE } from '@/scripts/audio/parameters';
import { decodeToPcm } from '@/scripts/audio/tools/ffmpeg';
import { readPcm } from '@/scripts/audio/tools/pcm';
import { pitchFrameSchema, runPraat } from '@/scripts/audio/tools/praat';
import { runInBatches } from '@/scripts/audio/tools/runInBatches';

/** A gcin-voice recording. `name` is its pinyin with tone number. */
type SourceFile = { name: string; sourcePath: string; pitchFloor: number };

const praatAnalysisSchema = z.object({
  pitchFrames: z.array(pitchFrameSchema),
  pulseTimes: z.array(z.number()),
});
export type SourceAnalysis = z.infer<typeof praatAnalysisSchema> & { samples: Float32Array };

function getCachePaths(name: string, cacheDirectory: string) {
  return {
    pcmPath: path.join(cacheDirectory, `${name}.pcm`),
    analysisPath: path.join(cacheDirectory, `${name}.json`),
  };
}

/** Cleans and analyses each of `sourceFiles` that `cacheDirectory` does not hold yet. */
export async function cacheSourceAnalyses(
  sourceFiles: SourceFile[],
  cacheDirectory: string,
): Promise<void> {
  mkdirSync(cacheDirectory, { recursive: true });
  const uncachedFiles = sourceFiles
    .map((file) => ({ ...file, ...getCachePaths(file.name, cacheDirectory) }))
    .filter(({ analysisPath }) => !existsSync(analysisPath));

  await runInBatches(uncachedFiles, async (batch) => {
    await decodeToPcm(
      batch.map((file) => ({ inputPath: file.sourcePath, outputPath: file.pcmPath })),
    );
    const jobs = batch.map(({ pcmPath, pitchFloor }) => ({
      pcmPath,
      pitchFloor,
      sampleRate: SAMPLE_RATE,
    }));
    for (const [{ analysisPath }, analysis] of zip(batch, await runPraat('analyzeSource', jobs))) {
      writeFileSync(analysisPath, JSON.stringify(analysis));
    }
  });
}

export function readSourceAnalysis(name: string, cacheDirectory: string): SourceAnalysis {
  const { pcmPath, analysisPath } = getCachePaths(name, cacheDirectory);
  const analysis = praatAnalysisSchema.parse(JSON.parse(readFileSync(analysisPath, 'utf8')));
  return { ...analysis, samples: readPcm(pcmPath) };
}
