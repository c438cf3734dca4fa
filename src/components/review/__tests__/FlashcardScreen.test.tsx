import { screen } from '@testing-library/react-native';

import type { Seed } from '@/dev/seedStorage';
import { pressButton, readStoredData } from '@/dev/testing/renderApp';
import { enterQuery, openVocabulary } from '@/dev/testing/reviewActions';
import { createDeckSeed } from '@/dev/testing/testCards';
import { NOW_MS } from '@/dev/testing/testClock';
import { getWord } from '@/src/data/packs';
import { getWordLesson } from '@/src/data/vocabulary';
import { DAY_MS } from '@/src/domain/timestamp';

const WORD_ID = '电阻';
const dueSeed = createDeckSeed([WORD_ID], NOW_MS);

async function openFlashcardBack(seed?: Seed) {
  await openVocabulary(seed);
  await enterQuery(WORD_ID);
  await pressButton(/^电阻,/);
  await pressButton('Xem nghĩa');
}

test('a due card can be graded', async () => {
  await openFlashcardBack(dueSeed);

  await pressButton(/^Nhớ,/);

  expect(screen.getByText('Ôn lại lúc 09:00 ngày mai')).toBeOnTheScreen();
});

test('the grade can be undone', async () => {
  await openFlashcardBack(dueSeed);
  await pressButton(/^Dễ,/);

  await pressButton(/^Chọn lại/);

  expect((await readStoredData()).cards).toEqual(dueSeed.cards);
});

test('the list shows the new learning state after a grade', async () => {
  await openFlashcardBack(dueSeed);
  await pressButton(/^Nhớ,/);

  await pressButton('Xong');

  expect(screen.getByRole('button', { name: /^电阻,.*Đang học$/ })).toBeOnTheScreen();
});

test.each([
  { label: 'an unlearned word', seed: undefined },
  { label: 'a card that is not due', seed: createDeckSeed([WORD_ID], NOW_MS + DAY_MS) },
])('$label flips but offers no grade', async ({ seed }) => {
  await openFlashcardBack(seed);

  expect(screen.getByRole('heading', { name: 'điện trở' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/ôn lại sau/)).toBeNull();
});

test('an unlearned word leads to its lesson', async () => {
  const firstLessonWord = getWord(getWordLesson(WORD_ID).wordIds[0]!);
  await openFlashcardBack();

  await pressButton('Học bài có từ này');

  expect(screen.getByText(/^Từ mới 1/)).toBeOnTheScreen();
  expect(screen.getByText(firstLessonWord.meaningVi)).toBeOnTheScreen();
});
