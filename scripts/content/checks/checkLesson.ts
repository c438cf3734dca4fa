import { isEqual, uniq } from 'es-toolkit';

import { checkCount, checkIcon, checkLabel } from '@/scripts/content/checks/limits';
import { getEntryId } from '@/scripts/content/sources/fieldSchemas';
import {
  getLessonWordIds,
  LEARNER_ROLE,
  type FillBlankSource,
  type LessonSource,
  type OrderSource,
} from '@/scripts/content/sources/lessonSchemas';
import { getDefinedWords } from '@/scripts/content/sources/loadCourse';
import { locateItems, type Source } from '@/scripts/content/sources/location';
import { getWordIds } from '@/scripts/content/sources/sentenceText';

const WORD_COUNT = 8;
const MAX_TITLE_LENGTH = 26;
const MAX_TIP_TITLE_LENGTH = 36;

function checkDialogue(lesson: Source<LessonSource>): void {
  const { scene, lines } = lesson.data.dialogue;
  const location = lesson.location.at('dialogue');
  checkLabel(scene, location.at('scene'));
  checkCount(lines.length, [4, 6], 'lines', location);
  lines.forEach((line, index) => checkLabel(line.role, location.at('lines', index, 'role')));

  const roles = uniq(lines.map((line) => line.role));
  if (roles.length !== 2 || !roles.includes(LEARNER_ROLE)) {
    location.report(`must have the role "${LEARNER_ROLE}" and one other, got ${roles.join(', ')}`);
  }

  const spokenIds = lines.flatMap((line) => getWordIds(line.text));
  const usedIds = getLessonWordIds(lesson.data).filter((wordId) => spokenIds.includes(wordId));
  checkCount(usedIds.length, [WORD_COUNT / 2, WORD_COUNT], "of the lesson's words", location);
}

function checkExamples(lesson: Source<LessonSource>): void {
  for (const { data, location } of getDefinedWords(lesson)) {
    const wordId = getEntryId(data);
    const example =
      typeof data.example === 'number'
        ? lesson.data.dialogue.lines[data.example - 1]
        : data.example;
    if (example && !getWordIds(example.text).includes(wordId)) {
      location.at('example').report(`must contain ${wordId} as a word of its own`);
    }
  }
}

function checkFillBlank({ data, location }: Source<FillBlankSource>): void {
  const blankCount = data.text.filter((token) => token.isBlank).length;
  checkCount(blankCount, [1, 1], 'word in [brackets]', location.at('text'));
  checkCount(data.distractors.length, [3, 3], 'words', location.at('distractors'));
}

function checkOrder({ data, location }: Source<OrderSource>): void {
  checkCount(data.text.length, [3, 7], 'words', location.at('text'));
  checkCount(data.distractors.length, [0, 2], 'words', location.at('distractors'));
  for (const alternative of locateItems(data.alternatives, location.at('alternatives'))) {
    if (!isEqual(getWordIds(alternative.data).sort(), getWordIds(data.text).sort())) {
      alternative.location.report(`must use exactly the words ${getWordIds(data.text).join(' ')}`);
    }
  }
}

/** Checks a lesson against the lesson standard. */
export function checkLesson(lesson: Source<LessonSource>): void {
  const { data, location } = lesson;
  checkLabel(data.title, location.at('title'), MAX_TITLE_LENGTH);
  checkIcon(data.icon, location.at('icon'));
  checkCount(data.words.length, [WORD_COUNT, WORD_COUNT], 'words', location.at('words'));
  checkExamples(lesson);
  checkDialogue(lesson);
  checkCount(
    data.tip.title.length,
    [1, MAX_TIP_TITLE_LENGTH],
    'characters',
    location.at('tip', 'title'),
  );

  checkCount(data.fillBlank.length, [1, 2], 'exercises', location.at('fillBlank'));
  checkCount(data.order.length, [1, 2], 'exercises', location.at('order'));
  const authoredCount = data.fillBlank.length + data.order.length;
  checkCount(authoredCount, [3, 4], 'fillBlank and order exercises', location);
  locateItems(data.fillBlank, location.at('fillBlank')).forEach(checkFillBlank);
  locateItems(data.order, location.at('order')).forEach(checkOrder);
}
