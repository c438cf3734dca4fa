import { screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/renderApp';
import { enterQuery, openVocabulary } from '@/dev/testing/reviewActions';
import { createDeckSeed } from '@/dev/testing/testCards';
import { NOW_MS } from '@/dev/testing/testClock';
import { getAllWords, getWords } from '@/src/data/packs';
import { DAY_MS } from '@/src/domain/timestamp';

const thirdWord = getWords('basics')[2]!;
const firstCncWord = getWords('cnc')[0]!;

const getFirstRow = () => screen.getAllByTestId('word-row')[0];
const createRowPattern = (hanzi: string) => new RegExp(`^${hanzi},`);

test('tapping a word opens the flashcard of that word', async () => {
  await openVocabulary();

  await pressButton(createRowPattern(thirdWord.hanzi));
  await pressButton('Xem nghĩa');

  expect(screen.getByLabelText(`${thirdWord.hanzi}, ${thirdWord.pinyin}`)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: thirdWord.meaningVi })).toBeOnTheScreen();
});

test('a row plays its word', async () => {
  const { audio } = await openVocabulary();

  await pressButton(`Nghe từ ${thirdWord.meaningVi}`);

  expect(audio.playingFile).toBe(thirdWord.audioFile);
});

test('the list counts the learned words among all course words', async () => {
  await openVocabulary(createDeckSeed(['小心', '图纸'], NOW_MS));

  expect(screen.getByText(`Đã học 2 / ${getAllWords().length} từ`)).toBeOnTheScreen();
});

test('the list starts with the active track', async () => {
  await openVocabulary({ settings: { activeTrackId: 'cnc' } });

  expect(getFirstRow()).toHaveAccessibleName(createRowPattern(firstCncWord.hanzi));
});

test('the filter limits the list to one track', async () => {
  await openVocabulary();

  await pressButton(/^CNC/, 'radio');

  expect(screen.getByText(`Đã học 0 / ${getWords('cnc').length} từ`)).toBeOnTheScreen();
  expect(getFirstRow()).toHaveAccessibleName(createRowPattern(firstCncWord.hanzi));
});

test.each([
  ['Chưa học', undefined],
  ['Cần ôn', createDeckSeed(['你好'], NOW_MS)],
  ['Đang học', createDeckSeed(['你好'], NOW_MS + DAY_MS, { state: 'relearning' })],
  ['Đã thuộc', createDeckSeed(['你好'], NOW_MS + DAY_MS, { state: 'review' })],
])('a row shows the learning state %j', async (expectedState, seed) => {
  await openVocabulary(seed);

  expect(getFirstRow()).toHaveAccessibleName(`你好, nǐhǎo, xin chào, ${expectedState}`);
});

test('a match by Hán-Việt reading shows that reading', async () => {
  await openVocabulary();

  await enterQuery('tieu tam');

  expect(getFirstRow()).toHaveTextContent(/小心.*Hán Việt: tiểu tâm/);
});

test('Taiwan mode shows results in traditional characters', async () => {
  await openVocabulary({ settings: { hanziScript: 'traditional' } });

  await enterQuery('dien tro');

  expect(getFirstRow()).toHaveTextContent(/^電阻/);
});

test('a search without results leads back to the list', async () => {
  await openVocabulary();
  await enterQuery('(\\'.repeat(500));

  await pressButton('Xem lại danh sách');

  expect(getFirstRow()).toHaveAccessibleName(createRowPattern('你好'));
});

test('a search that matches only other tracks offers them', async () => {
  await openVocabulary();
  await pressButton('Cơ bản', 'radio');
  await enterQuery('dianzu');

  await pressButton('Tìm trong mọi ngành');

  expect(getFirstRow()).toHaveAccessibleName(createRowPattern('电阻'));
});
