import { getAllWords } from '@/src/data/packs';
import { getWordLesson, listWordIds } from '@/src/data/vocabulary';
import { TRACK_IDS } from '@/src/domain/course';

test('the list of all tracks has every course word once', () => {
  const expectedIds = getAllWords().map(({ id }) => id);

  expect(listWordIds(TRACK_IDS).sort()).toEqual(expectedIds.sort());
});

test('every course word has a lesson that teaches it', () => {
  for (const { id } of getAllWords()) expect(getWordLesson(id).wordIds).toContain(id);
});
