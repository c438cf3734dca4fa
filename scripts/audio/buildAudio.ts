import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { difference, pick, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { buildClips } from '@/scripts/audio/buildClips';
import {
  CLIP_REQUESTS_PATH,
  clipRequestSchema,
  type ClipRequest,
} from '@/scripts/audio/clipRequest';
import { listClipSources, PARAMETERS_FINGERPRINT } from '@/scripts/audio/clipSource';
import { listClipFiles } from '@/scripts/audio/listClipFiles';
import {
  readManifest,
  writeDurations,
  writeManifest,
  type Manifest,
} from '@/scripts/audio/manifest';
import { findRecordings } from '@/scripts/audio/recordings';
import { runInBatches } from '@/scripts/audio/tools/runInBatches';
import { loadVoiceBank } from '@/scripts/audio/voice/voiceBank';
import { getClipPath } from '@/src/services/audio/clipPath';

export type BuildResult = {
  requests: ClipRequest[];
  manifest: Manifest;
  builtFiles: string[];
  deletedFiles: string[];
  /** Recordings whose name matches no clip. */
  unusedRecordingPaths: string[];
  totalBytes: number;
};

export function getBuildPaths(rootDirectory: string) {
  return {
    requestsPath: path.join(rootDirectory, CLIP_REQUESTS_PATH),
    recordingsDirectory: path.join(rootDirectory, 'content/recordings'),
    outputDirectory: path.join(rootDirectory, 'assets/audio'),
    manifestPath: path.join(rootDirectory, 'assets/audio/manifest.json'),
    durationsPath: path.join(rootDirectory, 'assets/content/clip-durations.json'),
    cacheDirectory: path.join(rootDirectory, '.cache/audio', PARAMETERS_FINGERPRINT),
  };
}

/** Builds the missing and stale clips of the project in `rootDirectory`, and deletes orphans. */
export async function buildAudio(rootDirectory: string): Promise<BuildResult> {
  const paths = getBuildPaths(rootDirectory);
  const getOutputPath = (audioFile: string) => getClipPath(paths.outputDirectory, audioFile);
  const requests = z
    .array(clipRequestSchema)
    .parse(JSON.parse(readFileSync(paths.requestsPath, 'utf8')));
  const recordingPaths = findRecordings(paths.recordingsDirectory);
  const sources = listClipSources(requests, recordingPaths);
  const audioFiles = sources.map(({ audioFile }) => audioFile);

  mkdirSync(paths.outputDirectory, { recursive: true });
  const existingFiles = new Set(listClipFiles(paths.outputDirectory));
  const manifest = pick(readManifest(paths.manifestPath), audioFiles);
  const staleSources = sources.filter(
    ({ audioFile, fingerprint }) =>
      !existingFiles.has(audioFile) || manifest[audioFile]?.fingerprint !== fingerprint,
  );

  const voiceBank = await loadVoiceBank(
    staleSources.filter((source) => source.type === 'synthesis').map(({ request }) => request),
    paths.cacheDirectory,
  );
  await runInBatches(staleSources, async (batch) => {
    Object.assign(manifest, await buildClips(batch, voiceBank, paths.outputDirectory));
    // Saved per batch, so that an interrupted build resumes.
    writeManifest(paths.manifestPath, manifest);
  });

  const deletedFiles = difference([...existingFiles], audioFiles);
  for (const audioFile of deletedFiles) rmSync(getOutputPath(audioFile));
  writeManifest(paths.manifestPath, manifest);
  writeDurations(paths.durationsPath, manifest);

  return {
    requests,
    manifest,
    builtFiles: staleSources.map(({ audioFile }) => audioFile),
    deletedFiles,
    unusedRecordingPaths: [...recordingPaths]
      .filter(([audioFile]) => !manifest[audioFile])
      .map(([, recordingPath]) => recordingPath),
    totalBytes: sumBy(audioFiles, (audioFile) => statSync(getOutputPath(audioFile)).size),
  };
}
