import { useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Returns an `onLayout` handler that calls `callback` for the first layout only. */
export function useFirstLayout(callback: (layout: LayoutRectangle) => void) {
  const hasLayoutRef = useRef(false);
  return ({ nativeEvent }: LayoutChangeEvent) => {
    if (!hasLayoutRef.current) callback(nativeEvent.layout);
    hasLayoutRef.current = true;
  };
}
