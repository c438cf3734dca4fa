import fc from 'fast-check';

import { getDropIndex, placeTile, removeTile } from '@/src/domain/exercises/tileOrder';

const TWO_ROWS = [
  { x: 0, y: 0, width: 60, height: 60 },
  { x: 70, y: 0, width: 60, height: 60 },
  { x: 0, y: 70, width: 60, height: 60 },
];

test('placing a tile that is already placed moves it', () => {
  expect(placeTile([4, 5, 6], 6, 0)).toEqual([6, 4, 5]);
});

test('no sequence of moves loses or doubles a tile', () => {
  const moveArbitrary = fc.record({ tile: fc.nat(5), index: fc.option(fc.nat(6)) });
  const property = fc.property(fc.array(moveArbitrary), (moves) => {
    let placedTiles: number[] = [];
    const expectedTiles = new Set<number>();
    for (const { tile, index } of moves) {
      if (index === null) {
        placedTiles = removeTile(placedTiles, tile);
        expectedTiles.delete(tile);
      } else {
        placedTiles = placeTile(placedTiles, tile, index);
        expectedTiles.add(tile);
      }
    }
    expect(placedTiles.sort()).toEqual([...expectedTiles].sort());
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['above the first row', { x: 200, y: -10 }, 0],
  ['left of the first tile’s centre', { x: 20, y: 30 }, 0],
  ['between two tiles', { x: 65, y: 30 }, 1],
  ['at the start of the second row', { x: 10, y: 100 }, 2],
  ['below the last row', { x: 0, y: 200 }, 3],
])('a drop %s gets the index of that position', (_, point, expectedIndex) => {
  expect(getDropIndex(TWO_ROWS, point)).toBe(expectedIndex);
});
