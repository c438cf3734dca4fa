import { isSubset } from 'es-toolkit';

import type { Expression, Word } from '@/src/domain/course';
import { areNearHomophones } from '@/src/domain/pinyin/homophones';

/** A word or sentence that can be an option of an exercise. */
export type Candidate = Expression & Partial<Pick<Word, 'id' | 'tags' | 'synonymIds'>>;

function listsSynonym(candidate: Candidate, other: Candidate): boolean {
  return candidate.synonymIds?.some((synonymId) => synonymId === other.id) ?? false;
}

/** Tells whether two options have the same text, pinyin or meaning. */
export function areEquivalent(first: Candidate, second: Candidate): boolean {
  return (
    first.hanzi === second.hanzi ||
    first.traditional === second.traditional ||
    first.pinyin === second.pinyin ||
    first.meaningVi.toLowerCase() === second.meaningVi.toLowerCase() ||
    listsSynonym(first, second) ||
    listsSynonym(second, first)
  );
}

/** Splits a meaning into the words of each sense or clause, without remarks in parentheses. */
function splitSenses(meaningVi: string): string[][] {
  return meaningVi
    .toLowerCase()
    .replace(/\(.*?\)/g, '')
    .split(/[,;/.?!:]/)
    .map((sense) => sense.split(' ').filter(Boolean))
    .filter((words) => words.length > 0);
}

function containsOption(container: Candidate, part: Candidate): boolean {
  const containerSenses = splitSenses(container.meaningVi);
  return (
    container.hanzi.includes(part.hanzi.replace(/[。？！]$/, '')) ||
    splitSenses(part.meaningVi).some((partSense) =>
      containerSenses.some((containerSense) => isSubset(containerSense, partSense)),
    )
  );
}

/**
 * Tells whether a learner could defend either option as the answer. No author reviews generated
 * options, so this also rejects an option that contains the other ("lỗi" and "hàng lỗi").
 */
export function areAmbiguous(first: Candidate, second: Candidate): boolean {
  return (
    areEquivalent(first, second) ||
    containsOption(first, second) ||
    containsOption(second, first) ||
    areNearHomophones(first.pinyin, second.pinyin)
  );
}
