import { compact, meanBy, sortBy } from 'es-toolkit';

import type { DialogueLine, Sentence, Word } from '@/src/domain/course';
import { createChoiceExercise } from '@/src/domain/exercises/choiceExercise';
import type { Exercise } from '@/src/domain/exercises/exercise';
import { createMatchExercise } from '@/src/domain/exercises/matchExercise';
import { areAmbiguous, type Candidate } from '@/src/domain/exercises/optionConflicts';
import { createReadingExercise, hasToneOneOrFour } from '@/src/domain/exercises/readingExercise';
import {
  createFillBlankExercise,
  createOrderExercise,
  type FillBlankDefinition,
  type OrderDefinition,
} from '@/src/domain/exercises/sentenceExercises';
import { createRandom, type Random } from '@/src/domain/random';

type LessonMaterial = {
  lessonId: string;
  words: Word[];
  /** The words of the lesson's unit, which supply the distractors. */
  unitWords: Word[];
  lines: DialogueLine[];
  fillBlanks: FillBlankDefinition[];
  orders: OrderDefinition[];
};

/** One meaning, three listening, one reading and one match exercise. */
export const GENERATED_EXERCISE_COUNT = 6;

/** Shorter lines, such as 好的。, are not whole sentences. */
const MIN_SENTENCE_TOKEN_COUNT = 3;

/** Returns the exercise for the first of `subjects` that yields one. */
function createFirstExercise<Subject>(
  subjects: Subject[],
  createExercise: (subject: Subject) => Exercise | undefined,
): Exercise | undefined {
  for (const subject of subjects) {
    const exercise = createExercise(subject);
    if (exercise) return exercise;
  }
  return undefined;
}

function toSentenceCandidate(sentence: Sentence): Candidate {
  return { ...sentence, tags: [sentence.hanzi.endsWith('？') ? 'question' : 'statement'] };
}

/**
 * Prefers a line that is said to the learner, has a lesson word, is in no other exercise and is of
 * average length, so that the length of the options does not reveal the answer.
 */
function createSentenceListening(id: string, material: LessonMaterial, random: Random) {
  const { words, lines, fillBlanks, orders } = material;
  const authoredSentences = [...fillBlanks, ...orders].map(({ sentence }) => sentence);
  const examples = words.map((word) => word.example);
  const distractorPool = [...lines, ...examples, ...authoredSentences].map(toSentenceCandidate);
  const meanLength = meanBy(distractorPool, (sentence) => sentence.meaningVi.length);
  const rankedLines = sortBy(lines, [
    (line) => line.isLearner || line.tokens.length < MIN_SENTENCE_TOKEN_COUNT,
    (line) => !words.some((word) => line.hanzi.includes(word.hanzi)),
    (line) => authoredSentences.some((sentence) => sentence.hanzi === line.hanzi),
    (line) => Math.abs(line.meaningVi.length - meanLength),
  ]);
  return createFirstExercise(rankedLines.map(toSentenceCandidate), (subject) =>
    createChoiceExercise({ id, type: 'listening', subject, distractorPool }, random),
  );
}

/**
 * Generates a lesson's exercises, ordered from recognition to production. Four words get an
 * exercise each and the match covers the rest. An exercise that the material cannot support is
 * omitted. IDs name a slot of the lesson, so correcting its content changes none.
 */
export function generateLessonExercises(material: LessonMaterial): Exercise[] {
  const { lessonId, words, unitWords } = material;
  const random = createRandom(lessonId);

  // The words that conflict with most others are tested alone, which keeps them out of the match.
  let untestedWords = sortBy(random.shuffle(words), [
    (word) => -words.filter((other) => areAmbiguous(word, other)).length,
  ]);

  function testWord(candidates: Word[], createExercise: (word: Word) => Exercise | undefined) {
    const exercise = createFirstExercise(candidates, createExercise);
    untestedWords = untestedWords.filter((word) => word.id !== exercise?.wordId);
    return exercise;
  }

  function testWordMeaning(type: 'meaning' | 'listening', slot: number) {
    const id = `${lessonId}-${type}-${slot}`;
    return testWord(untestedWords, (subject) =>
      createChoiceExercise({ id, type, subject, distractorPool: unitWords }, random),
    );
  }

  const reading = testWord(sortBy(untestedWords, [(word) => !hasToneOneOrFour(word)]), (word) =>
    createReadingExercise(`${lessonId}-reading-1`, word, random),
  );
  const meaning = testWordMeaning('meaning', 1);
  const listenings = [
    testWordMeaning('listening', 1),
    testWordMeaning('listening', 2),
    createSentenceListening(`${lessonId}-listening-3`, material, random),
  ];
  const matchWords = [...untestedWords, ...words, ...unitWords];
  const match = createMatchExercise(`${lessonId}-match-1`, matchWords, random);
  const fillBlanks = material.fillBlanks.map((definition, index) =>
    createFillBlankExercise(`${lessonId}-blank-${index + 1}`, definition, random),
  );
  const orders = material.orders.map((definition, index) =>
    createOrderExercise(`${lessonId}-order-${index + 1}`, definition, random),
  );

  return compact([
    meaning,
    listenings[0],
    reading,
    match,
    fillBlanks[0],
    listenings[1],
    orders[0],
    fillBlanks[1],
    listenings[2],
    orders[1],
  ]);
}
