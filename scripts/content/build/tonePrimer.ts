import { compact } from 'es-toolkit';

import { buildExpression } from '@/scripts/content/build/expressions';
import { resolveEntry } from '@/scripts/content/build/lexicon';
import { readSupplement, type SupplementContext } from '@/scripts/content/build/supplement';
import { checkCount, checkLabel } from '@/scripts/content/checks/limits';
import { locateItems, type Source } from '@/scripts/content/sources/location';
import { tonesSourceSchema } from '@/scripts/content/sources/supplementSchemas';
import type { PrimerSection } from '@/src/domain/earTraining';

function buildExplanation({ data, location }: Source<{ title: string; text: string }>) {
  checkLabel(data.title, location.at('title'));
  checkLabel(data.text, location.at('text'));
  return { titleVi: data.title, textVi: data.text };
}

export function buildTonePrimer(supplementContext: SupplementContext): PrimerSection[] {
  const source = readSupplement('tones.yaml', tonesSourceSchema, supplementContext);
  if (!source) return [];
  const { context } = source;

  function buildWord({ data: wordId, location }: Source<string>) {
    const entry = resolveEntry(wordId, context.lexicon, location);
    return entry && buildExpression(entry, context);
  }

  return locateItems(source.data.sections, source.location.at('sections')).map((section) => {
    const { data, location } = section;
    const examples = locateItems(data.examples, location.at('examples')).map((example) => {
      const word = buildWord({ data: example.data.word, location: example.location.at('word') });
      return word && { ...buildExplanation(example), word };
    });
    const pairs = locateItems(data.pairs, location.at('pairs')).map((pair) => {
      checkCount(pair.data.length, [2, 2], 'words', pair.location);
      return compact(locateItems(pair.data, pair.location).map(buildWord));
    });
    return { ...buildExplanation(section), examples: compact(examples), pairs };
  });
}
