import { compact } from 'es-toolkit';

import type { Pack } from '@/src/data/schemas';
import type { Expression, Sentence, Word } from '@/src/domain/course';
import type { Exercise } from '@/src/domain/exercises/exercise';

function formatExpression({ hanzi, pinyin, viReading, meaningVi }: Expression): string {
  return compact([hanzi, pinyin, viReading && `[${viReading}]`, `= ${meaningVi}`]).join(' ');
}

function formatGlosses(words: Expression[]): string {
  return words.map((word) => `${word.hanzi} ${word.meaningVi}`).join(' | ');
}

function formatSentence(sentence: Sentence): string {
  return `${formatExpression(sentence)}\n      ${formatGlosses(sentence.tokens)}`;
}

function formatExample(example: Sentence, lines: Sentence[]): string {
  const lineIndex = lines.findIndex((line) => line.audioFile === example.audioFile);
  return `    Example: ${lineIndex >= 0 ? `line ${lineIndex + 1}` : formatSentence(example)}`;
}

function formatWord(word: Word, lines: Sentence[]): string[] {
  return compact([
    `  ${formatExpression(word)} (${word.traditional}, ${word.hanViet})`,
    word.taiwan && `    Taiwan: ${word.taiwan.hanzi} ${word.taiwan.pinyin}`,
    word.falseFriendVi && `    False friend: ${word.falseFriendVi}`,
    word.noteVi && `    Note: ${word.noteVi}`,
    formatExample(word.example, lines),
  ]);
}

function formatExercise(exercise: Exercise): string {
  const heading = `  ${exercise.type}: ${exercise.prompt}`;
  const options = exercise.options
    .map((option) => (option === exercise.answer ? `*${option}` : option))
    .join(' | ');
  const rows = [heading, options];
  if (exercise.type === 'match') rows.push(formatGlosses(exercise.pairExpressions));
  if (exercise.type === 'fillBlank') {
    rows.push(exercise.subject.pinyin, formatGlosses(exercise.tokens));
  }
  if (exercise.type === 'order') {
    const answers = [exercise.answer, ...exercise.alternativeAnswers];
    rows.push(
      answers.map((answer) => `*${answer.join(' ')}`).join(' | '),
      exercise.subject.pinyin,
      formatGlosses(exercise.optionExpressions),
    );
  }
  return rows.join('\n      ');
}

/** Formats a lesson as the learner gets it, for proofreading. An asterisk marks each answer. */
export function formatLesson(lessonId: string, packs: Pack[]): string | undefined {
  const lesson = packs.flatMap((pack) => pack.lessons).find(({ id }) => id === lessonId);
  const dialogue = packs
    .flatMap((pack) => pack.dialogues)
    .find(({ id }) => id === lesson?.dialogueId);
  if (!lesson || !dialogue) return undefined;
  const words = packs.flatMap((pack) => pack.words).filter(({ id }) => lesson.wordIds.includes(id));
  const exercises = packs
    .flatMap((pack) => pack.exercises)
    .filter(({ id }) => lesson.exerciseIds.includes(id));

  return [
    `# ${lesson.id}: ${lesson.titleVi} (${lesson.estMinutes} min)`,
    'Words',
    ...words.flatMap((word) => formatWord(word, dialogue.lines)),
    `Tip: ${lesson.tip.titleVi}`,
    `  ${lesson.tip.textVi}`,
    formatExample(lesson.tip.example, dialogue.lines),
    `Dialogue (${dialogue.situation}): ${dialogue.sceneVi}`,
    ...dialogue.lines.map((line, index) => `  ${index + 1}. ${line.role}: ${formatSentence(line)}`),
    'Exercises',
    ...exercises.map(formatExercise),
  ].join('\n');
}
