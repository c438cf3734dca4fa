import { getLessonOutlines } from '@/src/data/catalog';
import { getDialogue, getLesson, getWord } from '@/src/data/packs';
import type { Expression, Unit } from '@/src/domain/course';

/** A line or word for hands-free listening. `caption` names a line's lesson and speaker. */
export type PlaylistItem = Expression & { durationMs: number; caption?: string };

function getClipDurationMs(audioFile: string): number {
  const durations: Record<string, number> = require('@/assets/content/clip-durations.json');
  return durations[audioFile] ?? 0;
}

export function getUnitPlaylist(unit: Unit): PlaylistItem[] {
  return getLessonOutlines(unit.trackId)
    .filter((lesson) => lesson.unitId === unit.id)
    .flatMap((lesson) =>
      getDialogue(getLesson(lesson.id)).lines.map((line) => ({
        ...line,
        durationMs: getClipDurationMs(line.audioFile),
        caption: `${lesson.titleVi} · ${line.role}`,
      })),
    );
}

export function getWordPlaylist(wordIds: string[]): PlaylistItem[] {
  return wordIds
    .map(getWord)
    .map((word) => ({ ...word, durationMs: getClipDurationMs(word.audioFile) }));
}
