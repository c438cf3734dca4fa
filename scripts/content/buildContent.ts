import { z } from 'zod';

import { CLIP_REQUESTS_PATH, clipRequestSchema } from '@/scripts/audio/clipRequest';
import { ClipRegistry } from '@/scripts/content/build/clips';
import { createCourseLexicon } from '@/scripts/content/build/lexicon';
import { buildNumberLevels } from '@/scripts/content/build/numbers';
import { buildCatalog, buildPacks } from '@/scripts/content/build/packs';
import { buildPhraseGroups } from '@/scripts/content/build/phrases';
import { buildTonePrimer } from '@/scripts/content/build/tonePrimer';
import { checkCourse } from '@/scripts/content/checks/checkCourse';
import type { Dictionary } from '@/scripts/content/language/dictionary';
import { loadCourse } from '@/scripts/content/sources/loadCourse';
import type { Problem } from '@/scripts/content/sources/location';
import { packSchema } from '@/src/data/schemas';
import { numberLevelSchema, primerSectionSchema } from '@/src/domain/earTraining';
import { phraseGroupSchema } from '@/src/domain/phrases';

const OUTPUT_DIRECTORY = 'assets/content';

/** Builds all content in memory. The result is incomplete unless `problems` is empty. */
export function buildContent(contentDirectory: string, dictionary: Dictionary) {
  const problems: Problem[] = [];
  const clips = new ClipRegistry();
  const course = loadCourse(contentDirectory, problems);
  checkCourse(course, dictionary);
  const packs = buildPacks(course, clips);

  const courseLexicon = createCourseLexicon(course);
  const context = { contentDirectory, courseLexicon, dictionary, clips, problems };
  const phraseGroups = buildPhraseGroups(context);
  const numberLevels = buildNumberLevels(context);
  const tonePrimer = buildTonePrimer(context);
  return {
    problems,
    packs,
    phraseGroups,
    numberLevels,
    tonePrimer,
    clipRequests: clips.getRequests(),
  };
}
export type Content = ReturnType<typeof buildContent>;

/** Returns the validated JSON documents by file path. The fonts are subset to their characters. */
export function getOutputDocuments(content: Content): Record<string, object> {
  const { packs, phraseGroups, numberLevels, tonePrimer, clipRequests } = content;
  return {
    ...Object.fromEntries(
      packs.map((pack) => [`${OUTPUT_DIRECTORY}/${pack.track.id}.json`, packSchema.parse(pack)]),
    ),
    [`${OUTPUT_DIRECTORY}/catalog.json`]: buildCatalog(packs),
    [`${OUTPUT_DIRECTORY}/phrases.json`]: z.array(phraseGroupSchema).parse(phraseGroups),
    [`${OUTPUT_DIRECTORY}/numbers.json`]: z.array(numberLevelSchema).parse(numberLevels),
    [`${OUTPUT_DIRECTORY}/tones.json`]: z.array(primerSectionSchema).parse(tonePrimer),
    [CLIP_REQUESTS_PATH]: z.array(clipRequestSchema).parse(clipRequests),
  };
}
