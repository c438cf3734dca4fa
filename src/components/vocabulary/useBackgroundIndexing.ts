import { chunk } from 'es-toolkit';
import { useEffect } from 'react';

import { getWord } from '@/src/data/packs';
import { INDEX_BATCH_SIZE, indexWord } from '@/src/data/search/searchIndex';
import { listWordIds } from '@/src/data/vocabulary';
import { TRACK_IDS } from '@/src/domain/course';

/** Lets the screen's opening transition end first. */
const START_DELAY_MS = 400;
const BATCH_INTERVAL_MS = 16;

/**
 * Loads the packs and builds the search index in small batches, between which touches are handled.
 * A search that comes sooner indexes the remaining words itself.
 */
export function useBackgroundIndexing(): void {
  useEffect(() => {
    const batches = chunk(listWordIds(TRACK_IDS), INDEX_BATCH_SIZE);
    let timeout = setTimeout(indexNextBatch, START_DELAY_MS);

    function indexNextBatch() {
      const wordIds = batches.shift();
      if (!wordIds) return;
      wordIds.map(getWord).forEach(indexWord);
      timeout = setTimeout(indexNextBatch, BATCH_INTERVAL_MS);
    }

    return () => clearTimeout(timeout);
  }, []);
}
