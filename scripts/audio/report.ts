import { sumBy } from 'es-toolkit';

import type { BuildResult } from '@/scripts/audio/buildAudio';

const MIN_TONE_PASS_PERCENT = 97;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Describes a build. The tone check covers every clip in the manifest, rebuilt or not. */
export function createReport(result: BuildResult): { text: string; hasPassed: boolean } {
  const { requests, manifest, builtFiles, deletedFiles, unusedRecordingPaths, totalBytes } = result;
  const entries = Object.values(manifest);
  const failureLines = requests.flatMap(({ audioFile, hanzi }) =>
    (manifest[audioFile]?.toneCheck?.failures ?? []).map(
      (failure) => `Tone failure in ${hanzi} (${audioFile}), ${failure}`,
    ),
  );
  const syllableCount = sumBy(entries, ({ toneCheck }) => toneCheck?.syllableCount ?? 0);
  const passedCount = syllableCount - failureLines.length;
  const passPercent = syllableCount === 0 ? 100 : (100 * passedCount) / syllableCount;

  const lines = [
    ...failureLines,
    ...unusedRecordingPaths.map((recordingPath) => `Warning: ${recordingPath} matches no clip`),
    `Clips: ${entries.length} (${builtFiles.length} built, ${deletedFiles.length} deleted)`,
    `Size: ${(totalBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`,
    `Tone check: ${passedCount} of ${syllableCount} word syllables pass ` +
      `(${passPercent.toFixed(2)}%, minimum ${MIN_TONE_PASS_PERCENT}%)`,
  ];
  return { text: lines.join('\n'), hasPassed: passPercent >= MIN_TONE_PASS_PERCENT };
}
