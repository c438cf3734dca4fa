import { buildTestLesson, LESSON } from '@/scripts/content/__tests__/testCourse';
import { parsePinyinText } from '@/scripts/content/sources/pinyinText';

const expectedContent = buildTestLesson();

test.each([
  ['a byte order mark', `\ufeff${LESSON}`],
  ['CRLF line ends', LESSON.replaceAll('\n', '\r\n')],
  ['decomposed Unicode', LESSON.normalize('NFD')],
  ['keywords in another case', LESSON.replace('noun', 'Noun').replace('machineF', 'machinef')],
  ['full-width letters in a keyword', LESSON.replace('noun', 'ｎｏｕｎ')],
  ['trailing spaces', LESSON.replaceAll('\n', '  \n')],
  ['no-break spaces', LESSON.replaceAll(' ', '\u00a0')],
  ['zero-width spaces', LESSON.replaceAll('机器', '机器\u200b')],
  ['full-width spaces', LESSON.replaceAll('先 停机', '先\u3000停机')],
  [
    'half-width punctuation',
    LESSON.replaceAll('，', ', ').replaceAll('。', '.').replace('？', '?'),
  ],
  ['full-width colons after field names', LESSON.replaceAll('  text: ', '  text：')],
  ['full-width commas in a list', LESSON.replace('[停机, 断, 程序]', '[停机，断、程序]')],
  ['full-width brackets', LESSON.replace('[报警]', '【报警】').replace('(digit)', '（digit）')],
])('a lesson with %s builds the same content', (_variant, lessonText) => {
  expect(buildTestLesson(lessonText)).toEqual(expectedContent);
});

test('a file in another encoding is rejected with the cause', () => {
  const { problems } = buildTestLesson(Buffer.from(`\ufeff${LESSON}`, 'utf16le'));
  expect(problems).toMatchObject([{ message: 'must be saved as UTF-8' }]);
});

test('a meaning that looks like a number stays as written', () => {
  expect(buildTestLesson(LESSON.replace('máy móc', '1.500')).wordsById['机器']?.meaningVi).toBe(
    '1.500',
  );
});

test.each([
  ['Bàojǐng', 'bào jǐng'],
  ['bao4 jing3', 'bào jǐng'],
  ['shi1fu5', 'shī fu'],
  ['lv4 se4', 'lǜ sè'],
  ['hăo', 'hǎo'],
  ['haǒ', 'hǎo'],
  ["shí'èr", 'shí èr'],
  ['nǎr', 'nǎ r'],
])('the pinyin "%s" is read as "%s"', (text, expected) => {
  expect(parsePinyinText(text)).toEqual(expected.split(' '));
});
