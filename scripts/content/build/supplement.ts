import path from 'node:path';

import type { z } from 'zod';

import type { ClipRegistry } from '@/scripts/content/build/clips';
import type { ExpressionContext } from '@/scripts/content/build/expressions';
import { createLexicon, type Lexicon } from '@/scripts/content/build/lexicon';
import { checkGlossary } from '@/scripts/content/checks/checkCourse';
import type { Dictionary } from '@/scripts/content/language/dictionary';
import type { Entry } from '@/scripts/content/sources/fieldSchemas';
import { locateItems, type Problem } from '@/scripts/content/sources/location';
import { readSource } from '@/scripts/content/sources/readSource';

export type SupplementContext = {
  contentDirectory: string;
  courseLexicon: Lexicon;
  dictionary: Dictionary;
  clips: ClipRegistry;
  problems: Problem[];
};

/** Reads a source that belongs to no track, and returns it with the context for its sentences. */
export function readSupplement<Data extends { glossary: Entry[] }>(
  fileName: string,
  schema: z.ZodType<Data>,
  { contentDirectory, courseLexicon, dictionary, clips, problems }: SupplementContext,
) {
  const source = readSource(path.join(contentDirectory, fileName), schema, problems);
  if (!source) return undefined;
  const { glossary } = source.data;
  checkGlossary(locateItems(glossary, source.location.at('glossary')), dictionary);
  const lexicon = createLexicon(glossary, courseLexicon);
  const context: ExpressionContext = { lexicon, clips, hasFullViReading: true };
  return { ...source, context };
}
