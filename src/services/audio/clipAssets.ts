import { once } from 'es-toolkit';

import { getClipPath } from '@/src/services/audio/clipPath';

const getClipIndex = once(() => {
  const context = require.context('../../../assets/audio', true, /\.mp3$/);
  return { context, keys: new Set(context.keys()) };
});

/** Returns the bundler's asset ID for `audioFile`, or undefined if no such clip is bundled. */
export function findClipAsset(audioFile: string): number | undefined {
  const { context, keys } = getClipIndex();
  const key = getClipPath('.', audioFile);
  return keys.has(key) ? context<number>(key) : undefined;
}
