import path from 'node:path';

import { mapValues, sumBy } from 'es-toolkit';

import { getOutputDocuments, type Content } from '@/scripts/content/buildContent';
import { formatLesson } from '@/scripts/content/formatLesson';
import {
  compareClips,
  findStaleFiles,
  formatJson,
  writeOutputFiles,
  type OutputFiles,
} from '@/scripts/content/outputFiles';
import { formatProblem } from '@/scripts/content/sources/location';
import { buildFonts } from '@/scripts/fonts/buildFonts';
import { TRACK_IDS } from '@/src/domain/course';
import { SILENCE_CLIPS } from '@/src/domain/handsFree';

const AUDIO_DIRECTORY = 'assets/audio';

/** `output` is printed only if there are no `errors`. */
export type CommandResult = {
  errors: string[];
  output?: string;
};

function summarizePacks(packs: Content['packs']): string {
  const collections = ['lessons', 'words', 'exercises'] as const;
  return collections
    .map((name) => `${sumBy(packs, (pack) => pack[name].length)} ${name}`)
    .join(', ');
}

async function buildOutputFiles(content: Content): Promise<OutputFiles> {
  const documents = mapValues(getOutputDocuments(content), formatJson);
  return {
    ...mapValues(documents, (json) => Buffer.from(`${json}\n`)),
    ...(await buildFonts(Object.values(documents).join(''))),
  };
}

/** Reports the problems of one track and of the shared sources, and ignores other tracks. */
export function validateTrack({ problems, packs }: Content, trackId: string): CommandResult {
  const otherTrackIds: string[] = TRACK_IDS.filter((id) => id !== trackId);
  if (otherTrackIds.length === TRACK_IDS.length) {
    return { errors: [`trackId must be one of ${TRACK_IDS.join(', ')}, got "${trackId}"`] };
  }
  return {
    errors: problems
      .filter(({ file }) => !otherTrackIds.includes(path.basename(path.dirname(file))))
      .map(formatProblem),
    output: `${trackId} is valid: ${summarizePacks(packs.filter(({ track }) => track.id === trackId))}`,
  };
}

export function printLessons({ packs }: Content, lessonIds: string[]): CommandResult {
  if (lessonIds.length === 0) return { errors: ['--print requires at least one lessonId'] };
  const lessons = lessonIds.map((lessonId) => ({ lessonId, text: formatLesson(lessonId, packs) }));
  return {
    errors: lessons
      .filter(({ text }) => text === undefined)
      .map(({ lessonId }) => `lessonId "${lessonId}" is unknown or invalid; run --validate`),
    output: lessons.map(({ text }) => text).join('\n\n'),
  };
}

export async function checkOutput(content: Content): Promise<CommandResult> {
  if (content.problems.length > 0) return { errors: content.problems.map(formatProblem) };
  const staleFiles = findStaleFiles(await buildOutputFiles(content));
  const expectedClips = [...content.clipRequests, ...SILENCE_CLIPS].map((clip) => clip.audioFile);
  const { missingFiles, orphanedFiles } = compareClips(AUDIO_DIRECTORY, expectedClips);
  return {
    errors: [
      ...staleFiles.map((file) => `${file} is stale; run "npm run content"`),
      ...missingFiles.map((file) => `clip ${file} is missing; run "npm run audio"`),
      ...orphanedFiles.map((file) => `clip ${file} is orphaned; run "npm run audio"`),
    ],
    output: 'The content packs, fonts and clips are up to date',
  };
}

export async function writeOutput(content: Content): Promise<CommandResult> {
  if (content.problems.length > 0) return { errors: content.problems.map(formatProblem) };
  writeOutputFiles(await buildOutputFiles(content));
  const output = `Built ${summarizePacks(content.packs)}; they use ${content.clipRequests.length} clips`;
  return { errors: [], output };
}
