import type { Expression } from '@/src/domain/course';

/** Drops the other fields of a word or sentence, which would bloat every exercise. */
export function toExpression(source: Expression): Expression {
  const { hanzi, traditional, pinyin, viReading, meaningVi, audioFile } = source;
  return { hanzi, traditional, pinyin, viReading, meaningVi, audioFile };
}

/** Returns the fields that all exercises about one word or sentence share. */
export function getSubjectFields(subject: Expression) {
  return { subject: toExpression(subject), audioFile: subject.audioFile };
}
