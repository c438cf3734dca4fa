import { buildExpression, type ExpressionContext } from '@/scripts/content/build/expressions';
import { resolveEntry } from '@/scripts/content/build/lexicon';
import { findHanViet } from '@/scripts/content/language/hanViet';
import { convertProse } from '@/scripts/content/language/traditional';
import { getEntryId } from '@/scripts/content/sources/fieldSchemas';
import type { WordSource } from '@/scripts/content/sources/lessonSchemas';
import type { Source } from '@/scripts/content/sources/location';
import type { Sentence, TrackId, Word } from '@/src/domain/course';
import { getPronunciation } from '@/src/domain/pinyin/sandhi';
import { joinSyllables } from '@/src/domain/pinyin/syllable';

type WordPlacement = {
  trackId: TrackId;
  unitId: string;
};

function buildTaiwanTerm({ taiwan }: WordSource, { clips }: ExpressionContext): Word['taiwan'] {
  if (!taiwan) return undefined;
  const { hanzi } = taiwan;
  const { written, spoken } = getPronunciation({ hanzi, syllables: taiwan.pinyin });
  return { hanzi, pinyin: joinSyllables(written), audioFile: clips.addWord(hanzi, spoken) };
}

export function buildWord(
  { data, location }: Source<WordSource>,
  example: Sentence,
  { trackId, unitId }: WordPlacement,
  context: ExpressionContext,
): Word {
  const expression = buildExpression(data, context);
  const hanViet = data.hanViet ?? findHanViet(expression.traditional, data.pinyin);
  if (!hanViet) location.report(`${data.hanzi} has no known Hán-Việt reading; set "hanViet"`);
  for (const synonymId of data.synonyms ?? []) {
    resolveEntry(synonymId, context.lexicon, location.at('synonyms'));
  }

  return {
    id: getEntryId(data),
    ...expression,
    trackId,
    tags: [data.kind, unitId],
    syllables: getPronunciation({ ...data, syllables: data.pinyin }).written,
    hanViet: hanViet ?? '',
    falseFriendVi: data.falseFriend,
    falseFriendViTraditional: convertProse(data.falseFriend, context.lexicon),
    noteVi: data.note,
    noteViTraditional: convertProse(data.note, context.lexicon),
    taiwan: buildTaiwanTerm(data, context),
    synonymIds: data.synonyms,
    example,
  };
}
