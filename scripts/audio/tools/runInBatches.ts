import { availableParallelism } from 'node:os';
import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';

// Amortises the start-up of Praat and ffmpeg, and keeps ffmpeg's open files under the usual limit.
const BATCH_SIZE = 50;

/** Splits `items` into batches, and runs `processBatch` on one batch per core at a time. */
export async function runInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  const limit = pLimit(availableParallelism());
  try {
    await limit.map(chunk(items, BATCH_SIZE), processBatch);
  } finally {
    limit.clearQueue();
  }
}
