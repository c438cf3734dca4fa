import { omit } from 'es-toolkit';

import { buildSentence, type ExpressionContext } from '@/scripts/content/build/expressions';
import {
  LEARNER_ROLE,
  type ExampleSource,
  type LessonSource,
} from '@/scripts/content/sources/lessonSchemas';
import { locateItems, type Source } from '@/scripts/content/sources/location';
import type { Dialogue, Sentence } from '@/src/domain/course';

export function buildDialogue(
  { data, location }: Source<LessonSource>,
  context: ExpressionContext,
): Dialogue {
  return {
    id: `${data.id}-dialogue`,
    situation: data.dialogue.situation,
    sceneVi: data.dialogue.scene,
    lines: locateItems(data.dialogue.lines, location.at('dialogue', 'lines')).map((line) => {
      const { role } = line.data;
      const isLearner = role === LEARNER_ROLE;
      return {
        role,
        isLearner,
        ...buildSentence(line, context, isLearner ? 'secondary' : 'primary'),
      };
    }),
  };
}

/** Builds the example of a word or tip. A line number reuses that line with its clip. */
export function buildExample(
  { data, location }: Source<ExampleSource>,
  dialogue: Dialogue,
  context: ExpressionContext,
): Sentence | undefined {
  if (typeof data !== 'number') return buildSentence({ data, location }, context);
  const line = dialogue.lines[data - 1];
  if (!line) {
    location.report(`must be a line number from 1 to ${dialogue.lines.length}, got ${data}`);
  }
  return line && omit(line, ['role', 'isLearner']);
}
