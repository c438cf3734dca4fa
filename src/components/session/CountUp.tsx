import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationMs } from '@/src/theme/tokens';

type Props = { value: number };

/** Counts from 0 to `value`. Place it inside an `AppText`. */
export function CountUp({ value }: Props) {
  const animatedValue = useSharedValue(0);
  const [shownValue, setShownValue] = useState(0);

  useEffect(() => {
    animatedValue.set(
      withDelay(durationMs.short, withTiming(value, { duration: durationMs.long })),
    );
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (roundedValue) => scheduleOnRN(setShownValue, roundedValue),
  );

  return shownValue;
}
