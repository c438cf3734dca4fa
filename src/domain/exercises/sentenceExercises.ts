import type { Expression, Sentence } from '@/src/domain/course';
import { shuffleOptions, type SentenceExercise } from '@/src/domain/exercises/shuffleOptions';
import { getSubjectFields, toExpression } from '@/src/domain/exercises/subject';
import type { Random } from '@/src/domain/random';

type SentenceDefinition = {
  sentence: Sentence;
  distractors: Expression[];
  /** The lesson word that the sentence practises. */
  wordId?: string;
};

export type FillBlankDefinition = SentenceDefinition & {
  blankIndex: number;
  /** The missing word as spoken alone, since its sandhi in the sentence would reveal it. */
  answer: Expression;
};

export type OrderDefinition = SentenceDefinition & {
  /** The sentence's words in order, each as spoken alone. */
  tiles: Expression[];
  alternativeAnswers: string[][];
};

function getSharedFields(definition: SentenceDefinition, correctOptions: Expression[]) {
  const optionExpressions = [...correctOptions, ...definition.distractors].map(toExpression);
  return {
    wordId: definition.wordId,
    prompt: definition.sentence.meaningVi,
    options: optionExpressions.map((option) => option.hanzi),
    optionExpressions,
    ...getSubjectFields(definition.sentence),
  };
}

export function createFillBlankExercise(
  id: string,
  definition: FillBlankDefinition,
  random: Random,
): SentenceExercise {
  const exercise: SentenceExercise = {
    id,
    type: 'fillBlank',
    category: 'grammar',
    ...getSharedFields(definition, [definition.answer]),
    answer: definition.answer.hanzi,
    tokens: definition.sentence.tokens,
    blankIndex: definition.blankIndex,
  };
  return shuffleOptions(exercise, random);
}

export function createOrderExercise(
  id: string,
  definition: OrderDefinition,
  random: Random,
): SentenceExercise {
  const exercise: SentenceExercise = {
    id,
    type: 'order',
    category: 'wordOrder',
    ...getSharedFields(definition, definition.tiles),
    answer: definition.tiles.map((tile) => tile.hanzi),
    alternativeAnswers: definition.alternativeAnswers,
  };
  return shuffleOptions(exercise, random);
}
