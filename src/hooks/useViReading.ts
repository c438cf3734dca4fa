import { useContext } from 'react';

import type { Expression } from '@/src/domain/course';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSettings } from '@/src/store/selectors';
import { TrackContext } from '@/src/theme/useColors';

/** Returns the Vietnamese-style reading to show: always in Basics, elsewhere by the setting. */
export function useViReading({ viReading }: Pick<Expression, 'viReading'>): string | undefined {
  const trackId = useContext(TrackContext);
  const isSettingOn = useAppSelector((state) => selectSettings(state).showViReading);
  return trackId === 'basics' || isSettingOn ? viReading : undefined;
}
