import { countBy, range } from 'es-toolkit';

import { createRandom, hashString } from '@/src/domain/random';

const items = range(20);

test('equal seeds give the same order', () => {
  expect(createRandom('2027-01-09').shuffle(items)).toEqual(
    createRandom('2027-01-09').shuffle(items),
  );
});

test('different seeds give different orders', () => {
  expect(createRandom('set-1').shuffle(items)).not.toEqual(
    createRandom('listening').shuffle(items),
  );
});

test('shuffle leaves its input unchanged', () => {
  createRandom('seed').shuffle(items);
  expect(items).toEqual(range(20));
});

test('every permutation is about equally likely across similar seeds', () => {
  const orders = range(3000).map((index) => createRandom(`lesson-${index}`).shuffle([1, 2, 3]));
  const counts = Object.values(countBy(orders, String));
  expect(counts).toHaveLength(6);
  expect(Math.min(...counts)).toBeGreaterThan(430);
});

test('hashString matches the FNV-1a test vector', () => {
  expect(hashString('foobar')).toBe(0xbf9cf968);
});
