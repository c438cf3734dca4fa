export type Point = { x: number; y: number };
type Rectangle = Point & { width: number; height: number };

/** Puts `tile` at `index` of `placedTiles`, whether or not it was placed before. */
export function placeTile(placedTiles: number[], tile: number, index: number): number[] {
  const otherTiles = removeTile(placedTiles, tile);
  return [...otherTiles.slice(0, index), tile, ...otherTiles.slice(index)];
}

export function removeTile(placedTiles: number[], tile: number): number[] {
  return placedTiles.filter((placedTile) => placedTile !== tile);
}

/** Returns how many of `tileRectangles`, laid out in wrapping rows, precede `point`. */
export function getDropIndex(tileRectangles: Rectangle[], point: Point): number {
  return tileRectangles.filter(({ x, y, width, height }) => {
    const isInEarlierRow = y + height < point.y;
    const isToTheLeft = y <= point.y && x + width / 2 < point.x;
    return isInEarlierRow || isToTheLeft;
  }).length;
}
