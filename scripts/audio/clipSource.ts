import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ClipRequest } from '@/scripts/audio/clipRequest';
import * as parameters from '@/scripts/audio/parameters';
import { PRAAT_SCRIPTS_DIRECTORY } from '@/scripts/audio/tools/praat';
import { SILENCE_CLIPS } from '@/src/domain/handsFree';

/** What a clip is built from. `fingerprint` changes whenever the clip must be rebuilt. */
export type ClipSource = { audioFile: string; fingerprint: string } & (
  | { type: 'synthesis'; request: ClipRequest }
  | { type: 'recording'; recordingPath: string }
  | { type: 'silence'; durationMs: number }
);

function calculateHash(parts: (string | Buffer)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part).update('\0');
  return hash.digest('hex').slice(0, 16);
}

export const PARAMETERS_FINGERPRINT = calculateHash([
  ...Object.entries(parameters)
    .map((entry) => JSON.stringify(entry))
    .sort(),
  ...readdirSync(PRAAT_SCRIPTS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.praat'))
    .sort()
    .map((fileName) => readFileSync(path.join(PRAAT_SCRIPTS_DIRECTORY, fileName))),
]);

function createRequestSource(request: ClipRequest, recordingPath?: string): ClipSource {
  const { audioFile, kind, voice, phrases } = request;
  if (recordingPath) {
    const fingerprint = calculateHash([PARAMETERS_FINGERPRINT, readFileSync(recordingPath)]);
    return { type: 'recording', audioFile, fingerprint, recordingPath };
  }
  const fingerprint = calculateHash([PARAMETERS_FINGERPRINT, kind, voice, ...phrases]);
  return { type: 'synthesis', audioFile, fingerprint, request };
}

/** Lists every clip of the app. A recording in `recordingPaths` overrides synthesis. */
export function listClipSources(
  requests: ClipRequest[],
  recordingPaths: Map<string, string>,
): ClipSource[] {
  return [
    ...requests.map((request) =>
      createRequestSource(request, recordingPaths.get(request.audioFile)),
    ),
    ...SILENCE_CLIPS.map((clip): ClipSource => ({
      type: 'silence',
      fingerprint: PARAMETERS_FINGERPRINT,
      ...clip,
    })),
  ];
}
