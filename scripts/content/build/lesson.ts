import { compact } from 'es-toolkit';

import { buildFillBlank, buildOrder } from '@/scripts/content/build/authoredExercises';
import { buildDialogue, buildExample } from '@/scripts/content/build/dialogue';
import type { ExpressionContext } from '@/scripts/content/build/expressions';
import { createLexicon } from '@/scripts/content/build/lexicon';
import { buildWord } from '@/scripts/content/build/word';
import { convertProse } from '@/scripts/content/language/traditional';
import { getLessonWordIds, type LessonSource } from '@/scripts/content/sources/lessonSchemas';
import { getDefinedWords } from '@/scripts/content/sources/loadCourse';
import { locateItems, type Source } from '@/scripts/content/sources/location';
import type { Dialogue, Lesson, Tip, Word } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';
import {
  GENERATED_EXERCISE_COUNT,
  generateLessonExercises,
} from '@/src/domain/exercises/lessonExercises';
import { hashString } from '@/src/domain/random';

const SECONDS_PER_WORD_OR_LINE = 15;
const SECONDS_PER_EXERCISE = 20;
const SECONDS_PER_TIP = 30;

/** A lesson without its exercises, which need the words of other lessons and tracks. */
export type LessonDraft = {
  source: Source<LessonSource>;
  placement: Pick<Lesson, 'trackId' | 'unitId' | 'order'>;
  context: ExpressionContext;
  wordIds: string[];
  definedWords: Word[];
  dialogue: Dialogue;
};

export function draftLesson(
  source: Source<LessonSource>,
  placement: LessonDraft['placement'],
  trackContext: ExpressionContext,
): LessonDraft {
  const lexicon = createLexicon(source.data.glossary, trackContext.lexicon);
  const context = { ...trackContext, lexicon };
  const dialogue = buildDialogue(source, context);
  const definedWords = getDefinedWords(source).flatMap((word) => {
    const exampleSource = { data: word.data.example, location: word.location.at('example') };
    const example = buildExample(exampleSource, dialogue, context);
    return example ? [buildWord(word, example, placement, context)] : [];
  });
  const wordIds = getLessonWordIds(source.data);
  return { source, placement, context, wordIds, definedWords, dialogue };
}

function buildTip({ source, dialogue, context }: LessonDraft): Tip | undefined {
  const { tip } = source.data;
  const exampleSource = { data: tip.example, location: source.location.at('tip', 'example') };
  const example = buildExample(exampleSource, dialogue, context);
  if (!example) return undefined;
  return {
    titleVi: tip.title,
    titleViTraditional: convertProse(tip.title, context.lexicon),
    textVi: tip.text,
    textViTraditional: convertProse(tip.text, context.lexicon),
    example,
  };
}

function buildExercises(draft: LessonDraft, unitWords: Word[]): Exercise[] {
  const { wordIds, context } = draft;
  const { data, location } = draft.source;
  const fillBlanks = compact(
    locateItems(data.fillBlank, location.at('fillBlank')).map((item) =>
      buildFillBlank(item, wordIds, context),
    ),
  );
  const orders = locateItems(data.order, location.at('order')).map((item) =>
    buildOrder(item, wordIds, context),
  );
  const exercises = generateLessonExercises({
    lessonId: data.id,
    words: unitWords.filter((word) => wordIds.includes(word.id)),
    unitWords,
    lines: draft.dialogue.lines,
    fillBlanks,
    orders,
  });

  const generatedCount = exercises.filter(
    ({ type }) => type !== 'fillBlank' && type !== 'order',
  ).length;
  if (generatedCount < GENERATED_EXERCISE_COUNT) {
    location.report(
      `only ${generatedCount} of ${GENERATED_EXERCISE_COUNT} exercises could be generated; ` +
        'the meanings of the words and sentences must differ more',
    );
  }
  return exercises;
}

export function buildLesson(draft: LessonDraft, unitWords: Word[]) {
  const { source, placement, wordIds, dialogue } = draft;
  const exercises = buildExercises(draft, unitWords);
  const tip = buildTip(draft);
  if (!tip) return undefined;

  const durationSeconds =
    (wordIds.length + dialogue.lines.length) * SECONDS_PER_WORD_OR_LINE +
    exercises.length * SECONDS_PER_EXERCISE +
    SECONDS_PER_TIP;
  const exerciseIds = exercises.map((exercise) => exercise.id);
  const steps = JSON.stringify([wordIds, dialogue.lines.length, exerciseIds]);
  const lesson: Lesson = {
    id: source.data.id,
    ...placement,
    titleVi: source.data.title,
    icon: source.data.icon,
    estMinutes: Math.round(durationSeconds / 60),
    wordIds,
    tip,
    dialogueId: dialogue.id,
    exerciseIds,
    contentVersion: hashString(steps),
  };
  return { lesson, exercises };
}
