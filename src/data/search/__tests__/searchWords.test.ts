import { getAllWords, getWord } from '@/src/data/packs';
import { searchWords } from '@/src/data/search/searchWords';
import type { Word } from '@/src/domain/course';
import { removeTone, toNumberedSyllable } from '@/src/domain/pinyin/tone';

function findWordIds(query: string, words = getAllWords()) {
  return searchWords(words, query).map(({ wordId }) => wordId);
}

test.each([
  'dien tro',
  'ĐIỆN TRỞ',
  'điện trở'.normalize('NFD'),
  '  điện   trở ',
  'dientro',
  'đien trở',
  'dianzu',
  'dian zu',
  'diànzǔ',
  'dian4zu3',
  'Dian4 zu3',
  "dian'zu",
  'ｄｉａｎｚｕ',
  '电阻',
  '電阻',
  '电阻。',
])('%j finds 电阻 first', (query) => {
  expect(findWordIds(query)[0]).toBe('电阻');
});

test.each(['lv', 'lu', 'lü', 'lǚ', 'lv3', 'lu3'])('%j finds a word spelled with ü', (query) => {
  expect(findWordIds(query)).toContain('铝');
});

test('ü does not find a word spelled with u', () => {
  expect(findWordIds('lü', ['短路', '铝'].map(getWord))).toEqual(['铝']);
});

test('both positions of the tone mark in khóa give the same results', () => {
  expect(findWordIds('khoá')).toContain('钥匙');
  expect(findWordIds('khoá')).toEqual(findWordIds('khóa'));
});

test('tỉ lệ finds a meaning spelled tỷ lệ', () => {
  expect(findWordIds('tỉ lệ')).toContain('不良率');
});

test.each([
  { label: 'a bracket', query: '(' },
  { label: 'a backslash', query: '\\' },
  { label: 'a regular expression', query: '.*' },
  { label: 'a lone accent', query: '\u0301' },
  { label: '1,000 characters', query: 'a'.repeat(1000) },
])('a query of $label finds nothing', ({ query }) => {
  expect(findWordIds(query)).toEqual([]);
});

test.each<[string, (word: Word) => string]>([
  ['meaning', (word) => word.meaningVi],
  ['pinyin', (word) => word.pinyin],
  ['toneless pinyin', (word) => removeTone(word.pinyin)],
  ['numbered pinyin', (word) => word.syllables.map(toNumberedSyllable).join('')],
  ['traditional form', (word) => word.traditional],
  ['Hán-Việt reading', (word) => word.hanViet],
  ['Taiwan term', (word) => (word.taiwan ?? word).hanzi],
  ['Taiwan pinyin', (word) => (word.taiwan ?? word).pinyin],
])('every course word is found by its %s', (_label, getQuery) => {
  const missedQueries = getAllWords()
    .filter((word) => findWordIds(getQuery(word), [word]).length === 0)
    .map(getQuery);

  expect(missedQueries).toEqual([]);
});

test.each(['zhongxin', '中心', 'jiagong zhongx'])('%j finds a longer word', (query) => {
  expect(findWordIds(query)).toContain('加工中心');
});

test('Vietnamese words match with others between them', () => {
  expect(findWordIds('vong tinh dien')).toContain('静电环');
});

test('a match cannot start inside a syllable', () => {
  expect(findWordIds('anzu')).not.toContain('电阻');
});

test('an exact match precedes a partial match that is earlier in the list', () => {
  expect(findWordIds('dừng', ['停机', '停'].map(getWord))).toEqual(['停', '停机']);
});

test('each sense of a meaning can be an exact match', () => {
  expect(findWordIds('khóa', ['拉链', '冻结'].map(getWord))).toEqual(['冻结', '拉链']);
});

test('an item of a bracketed list is not an exact match', () => {
  expect(findWordIds('oc vit', ['颗', '螺丝'].map(getWord))).toEqual(['螺丝', '颗']);
});

test('a match with the typed accents precedes one with other accents', () => {
  expect(findWordIds('cân', ['小心', '称重'].map(getWord))).toEqual(['称重', '小心']);
});

test('a match with the typed tone number precedes one with another tone', () => {
  expect(findWordIds('lv4', ['铝', '滤网'].map(getWord))).toEqual(['滤网', '铝']);
});
