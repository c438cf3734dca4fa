import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { runTool } from '@/scripts/audio/tools/runTool';
import { withTempDirectory } from '@/scripts/audio/tools/withTempDirectory';

export const PRAAT_SCRIPTS_DIRECTORY = path.join(__dirname, '..', 'praat');

type PraatScript = 'analyzeSource' | 'resynthesize' | 'trackPitch';
type PraatJob = Record<string, string | number>;

/** `time` is in seconds. `frequency` is in hertz, and 0 in an unvoiced frame. */
export const pitchFrameSchema = z.object({ time: z.number(), frequency: z.number() });
export type PitchFrame = z.infer<typeof pitchFrameSchema>;

/**
 * Runs one Praat process over all `jobs`, which the script reads as the rows of a table.
 * Returns the JSON values that the script prints, one per line.
 */
export async function runPraat(script: PraatScript, jobs: PraatJob[]): Promise<unknown[]> {
  const [firstJob] = jobs;
  if (!firstJob) return [];

  const rows = [Object.keys(firstJob), ...jobs.map((job) => Object.values(job))];
  const output = await withTempDirectory(async (tempDirectory) => {
    const jobsPath = path.join(tempDirectory, 'jobs.tsv');
    await writeFile(jobsPath, rows.map((row) => `${row.join('\t')}\n`).join(''));
    const scriptPath = path.join(PRAAT_SCRIPTS_DIRECTORY, `${script}.praat`);
    return runTool('praat', ['--run', '--no-pref-files', '--no-plugins', scriptPath, jobsPath]);
  });
  return output
    .split('\n')
    .filter((line) => line !== '')
    .map((line): unknown => JSON.parse(line));
}
