export function semitonesToFrequency(semitones: number, baseFrequency: number): number {
  return baseFrequency * 2 ** (semitones / 12);
}

export function frequencyToSemitones(frequency: number, baseFrequency: number): number {
  return 12 * Math.log2(frequency / baseFrequency);
}

/** Interpolates between `points`, which are sorted by x. The result is constant outside them. */
export function interpolateLinearly(points: [x: number, y: number][], x: number): number {
  const left = points.findLast(([pointX]) => pointX <= x) ?? points.at(0);
  const right = points.find(([pointX]) => pointX > x) ?? points.at(-1);
  if (!left || !right) throw new Error('points must not be empty');

  const [leftX, leftY] = left;
  const [rightX, rightY] = right;
  return left === right ? leftY : leftY + ((rightY - leftY) * (x - leftX)) / (rightX - leftX);
}
