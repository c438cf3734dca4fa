import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = {
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInt(min: number, max: number): number;
  /** Returns a shuffled copy of `items`. */
  shuffle<Item>(items: readonly Item[]): Item[];
};

/** Returns the unsigned 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Creates a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  const generator = mersenne(hashString(seed));
  const nextInt = (min: number, max: number) => uniformInt(generator, min, max);

  function shuffle<Item>(items: readonly Item[]): Item[] {
    const shuffled = [...items];
    for (let index = shuffled.length - 1; index > 0; index--) {
      const swapIndex = nextInt(0, index);
      const item = shuffled[index] as Item;
      shuffled[index] = shuffled[swapIndex] as Item;
      shuffled[swapIndex] = item;
    }
    return shuffled;
  }

  return { nextInt, shuffle };
}
