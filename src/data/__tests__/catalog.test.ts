import {
  findLessonOutline,
  findWordTrackId,
  getLessonOutlines,
  getTrack,
  getTracks,
  getUnit,
  getUnits,
} from '@/src/data/catalog';
import { TRACK_IDS } from '@/src/domain/course';

test('lists the tracks in course order', () => {
  expect(getTracks()).toEqual(TRACK_IDS.map(getTrack));
});

test('numbers the lessons of a track from 1', () => {
  const orders = getLessonOutlines('cnc').map((lesson) => lesson.order);
  expect(orders.slice(0, 7)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test("a track's lessons belong to its units", () => {
  const units = getLessonOutlines('qc').map((lesson) => getUnit(lesson.unitId));
  expect([...new Set(units)]).toEqual(getUnits('qc'));
});

test('finds a lesson by its ID', () => {
  expect(findLessonOutline('basics-greetings')).toMatchObject({ trackId: 'basics', order: 1 });
});

test('finds the track that defines a word', () => {
  expect(findWordTrackId('电阻')).toBe('electronics');
});

test.each(['from-a-newer-version', 'constructor'])(
  'finds nothing for the unknown ID "%s"',
  (id) => {
    expect([findLessonOutline(id), findWordTrackId(id)]).toEqual([undefined, undefined]);
  },
);

test('getUnit names an unknown ID', () => {
  expect(() => getUnit('welding')).toThrow('Unknown unitId "welding"');
});
