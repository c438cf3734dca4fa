import {
  buildExpression,
  buildSentence,
  type ExpressionContext,
} from '@/scripts/content/build/expressions';
import { resolveEntry } from '@/scripts/content/build/lexicon';
import type { FillBlankSource, OrderSource } from '@/scripts/content/sources/lessonSchemas';
import type { Source } from '@/scripts/content/sources/location';
import { getWordIds } from '@/scripts/content/sources/sentenceText';
import { areEquivalent, type Candidate } from '@/src/domain/exercises/optionConflicts';
import type {
  FillBlankDefinition,
  OrderDefinition,
} from '@/src/domain/exercises/sentenceExercises';

function buildOptions(wordIds: string[], context: ExpressionContext): Candidate[] {
  return wordIds.flatMap((id) => {
    const entry = context.lexicon(id);
    return entry ? [{ ...buildExpression(entry, context), id, synonymIds: entry.synonyms }] : [];
  });
}

function buildDistractors(
  exercise: Source<{ distractors: string[] }>,
  correctOptions: Candidate[],
  context: ExpressionContext,
): Candidate[] {
  const location = exercise.location.at('distractors');
  for (const wordId of exercise.data.distractors) resolveEntry(wordId, context.lexicon, location);

  const distractors = buildOptions(exercise.data.distractors, context);
  distractors.forEach((distractor, index) => {
    const earlierOptions = [...correctOptions, ...distractors.slice(0, index)];
    const equivalent = earlierOptions.find((option) => areEquivalent(option, distractor));
    if (equivalent) {
      location.report(
        `${distractor.id} and ${equivalent.id} are synonyms or share their hanzi, pinyin or meaning`,
      );
    }
  });
  return distractors;
}

export function buildFillBlank(
  exercise: Source<FillBlankSource>,
  lessonWordIds: string[],
  context: ExpressionContext,
): FillBlankDefinition | undefined {
  const { text } = exercise.data;
  const blankIds = getWordIds(text.filter((token) => token.isBlank));
  const answers = buildOptions(blankIds, context);
  const sentence = buildSentence(exercise, context);
  const distractors = buildDistractors(exercise, answers, context);
  const [answer] = answers;
  if (!answer) return undefined;
  return {
    sentence,
    distractors,
    answer,
    blankIndex: text.findIndex((token) => token.isBlank),
    wordId: [...blankIds, ...getWordIds(text)].find((wordId) => lessonWordIds.includes(wordId)),
  };
}

export function buildOrder(
  exercise: Source<OrderSource>,
  lessonWordIds: string[],
  context: ExpressionContext,
): OrderDefinition {
  const tileIds = getWordIds(exercise.data.text);
  const tiles = buildOptions(tileIds, context);
  return {
    sentence: buildSentence(exercise, context),
    distractors: buildDistractors(exercise, tiles, context),
    tiles,
    alternativeAnswers: exercise.data.alternatives.map((tokens) =>
      buildOptions(getWordIds(tokens), context).map((tile) => tile.hanzi),
    ),
    wordId: tileIds.find((wordId) => lessonWordIds.includes(wordId)),
  };
}
