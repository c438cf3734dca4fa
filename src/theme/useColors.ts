import { createContext, useContext } from 'react';

import type { TrackId } from '@/src/domain/course';
import { type Colors, PALETTES } from '@/src/theme/colors';
import { ColorSchemeContext } from '@/src/theme/ColorSchemeProvider';

/** The track that a subtree shows: the active track, unless a lesson or card names its own. */
export const TrackContext = createContext<TrackId>('basics');

export function useColors(): Colors {
  const trackId = useContext(TrackContext);
  const scheme = useContext(ColorSchemeContext);
  return PALETTES[trackId][scheme];
}
