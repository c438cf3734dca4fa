import {
  buildTestCourse,
  buildTestLesson,
  copyLessonToTrack,
  createTrackFile,
  LESSON,
} from '@/scripts/content/__tests__/testCourse';
import { formatProblem } from '@/scripts/content/sources/location';

const getLessonErrors = (lessonText: string) =>
  buildTestLesson(lessonText).problems.map(formatProblem);

// prettier-ignore
test.each([
  ['an unknown icon', 'alert-outline', 'no-such-icon', ':3: icon: "no-such-icon" is not a Material'],
  ['a long title', 'Báo máy gặp sự cố', 'x'.repeat(27), ':2: title: must have at most 26 characters, got 27'],
  ['a long meaning', 'máy móc', 'x'.repeat(33), ':7: words.1.meaning: must have at most 32'],
  ['hanzi in a meaning', 'máy móc', 'máy 机', 'words.1.meaning: must not contain hanzi'],
  ['an ID that differs from the file name', 'id: cnc-report-fault', 'id: cnc-other', 'id: must be "cnc-report-fault"'],
  ['a missing field', '    meaning: máy móc\n', '', ':5: words.1.meaning: is required'],
  ['an unknown kind', 'kind: noun', 'kind: danh từ', 'words.1.kind: must be one of noun, verb'],
  ['a misspelled field', 'note:', 'notes:', 'words.2: Unrecognized key: "notes"'],
  ['a sentence that starts with an unquoted bracket', '机器 [报警] 了。', '[机器] 报警 了。', ':50: invalid YAML'],
  ['text that is not pinyin', 'jī qì', 'máy móc', 'words.1.pinyin: "máy móc" is not valid pinyin'],
  ['a missing syllable', 'jī qì', 'jī', 'must have 2 syllables for 机器, got 1'],
  ['pinyin that differs from CC-CEDICT', 'zǔ zhǎng', 'zǔ cháng', '"zu3 chang2" here but "zu3 zhang3" in CC-CEDICT'],
  ['pinyin that differs from pinyin-pro', 'jī qì', 'jī qī', '"ji1 qi1" here but "ji1 qi4" in pinyin-pro'],
  ['a syllable that the voice lacks', 'pinyin: dāo', 'pinyin: liǎ', 'the voice has no recording of "liǎ"'],
  ['seven words', /.*hanzi: 断.*\n/, '', 'words: must have 8 words, got 7'],
  ['an example without its word', 'example: 3', 'example: 2', 'words.5.example: must contain 刀'],
  ['an example line that does not exist', 'example: 3', 'example: 9', 'must be a line number from 1 to 4, got 9'],
  ['a word that no track defines', /\{ hanzi: 断.*/, 'use: 断', 'words.6.use: no lesson defines 断'],
  ['an unknown synonym', 'meaning: dao,', 'meaning: dao, synonyms: [刀具],', 'words.5.synonyms: 刀具 is in no lesson'],
  ['an unknown word in a line', '几 号 机', '几号 机', 'dialogue.lines.2.text: 几号 is in no lesson or glossary'],
  ['a digit in a line', '几 号 机', '3 号 机', '"3" must be hanzi'],
  ['a dialogue without the learner', /role: Bạn/g, 'role: Thợ', 'must have the role "Bạn" and one other'],
  ['a fill-blank without a blank', '[报警]', '报警', 'fillBlank.1.text: must have 1 word in [brackets], got 0'],
  ['the answer among the distractors', '[停机, 断, 程序]', '[停机, 断, 报警]', '报警 and 报警 are synonyms or share'],
  ['a distractor with the meaning of the answer', 'meaning: gãy', 'meaning: báo lỗi', '断 and 报警 are synonyms or share'],
  ['an alternative with other tiles', '[别 动 先 停机]', '[别 动]', 'order.1.alternatives.1: must use exactly the words'],
  ['too few authored exercises', / {2}- text: 程序 \[不.*\n.*\n.*\n/, '', 'must have 3 to 4 fillBlank and order exercises, got 2'],
])('reports %s', (_problem, original, replacement, expectedError) => {
  const errors = getLessonErrors(LESSON.replace(original, replacement));
  expect(errors).toContainEqual(expect.stringContaining(expectedError));
});

test('reports 他 and 她 as options of one exercise', () => {
  const glossary =
    '[{ hanzi: 他, pinyin: tā, meaning: anh ấy }, { hanzi: 她, pinyin: tā, meaning: chị ấy }]';
  const lessonText = `${LESSON.replace('[停机, 断, 程序]', '[他, 她, 程序]')}glossary: ${glossary}`;
  expect(getLessonErrors(lessonText)).toEqual([
    expect.stringContaining('她 and 他 are synonyms or share'),
  ]);
});

test('reports all problems of a lesson in one run', () => {
  const lessonText = LESSON.replace('alert-outline', 'x')
    .replace('jī qì', 'jī qī')
    .replace('几 号', '几号');
  const entries = buildTestLesson(lessonText).problems.map((problem) => problem.entry);
  expect(entries).toEqual(['words.1.pinyin', 'icon', 'dialogue.lines.2.text']);
});

test('pinyinIntended accepts a difference from the dictionary', () => {
  expect(getLessonErrors(LESSON.replace('zǔ zhǎng,', 'zǔ cháng, pinyinIntended: true,'))).toEqual(
    [],
  );
});

test.each([
  ['a word that two tracks define', copyLessonToTrack('qc'), '机器 is already defined in'],
  [
    'a lesson file that no unit lists',
    { 'cnc/draft.yaml': LESSON },
    'cnc/draft.yaml: is not listed',
  ],
  [
    'a listed lesson without a file',
    { 'qc/track.yaml': createTrackFile(['qc-audit']) },
    'units.1.lessons.1: "qc-audit"',
  ],
  ['a missing track file', { 'qc/track.yaml': undefined }, 'qc/track.yaml: does not exist'],
])('reports %s', (_problem, files, expectedError) => {
  const errors = buildTestCourse(files).problems.map(formatProblem);
  expect(errors).toContainEqual(expect.stringContaining(expectedError));
});
