import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { WordTile, type WordTileProps } from '@/src/components/exercises/WordTile';
import type { Point } from '@/src/domain/exercises/tileOrder';
import { durationMs } from '@/src/theme/tokens';

type Props = Omit<WordTileProps, 'onPress'> & {
  onPress: () => void;
  onDragStart: () => void;
  onDragEnd: (translation: Point) => void;
};

/** Below the scroll view's own threshold, so that a drag that starts on a tile moves the tile. */
const DRAG_ACTIVATION_DISTANCE = 6;
const NO_TRANSLATION: Point = { x: 0, y: 0 };

export function DraggableTile({ onPress, onDragStart, onDragEnd, ...tileProps }: Props) {
  const translation = useSharedValue(NO_TRANSLATION);
  const isDragging = useSharedValue(false);
  // A touch that dragged the tile must not also press it.
  const [wasDragged, setWasDragged] = useState(false);

  const pan = Gesture.Pan()
    .enabled(!tileProps.disabled)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin(() => scheduleOnRN(setWasDragged, false))
    .onStart(() => {
      isDragging.set(true);
      scheduleOnRN(setWasDragged, true);
      scheduleOnRN(onDragStart);
    })
    .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
    .onEnd(() => {
      scheduleOnRN(onDragEnd, translation.get());
      isDragging.set(false);
      translation.set(NO_TRANSLATION);
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { scale: withTiming(isDragging.get() ? 1.1 : 1, { duration: durationMs.short }) },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[{ flexGrow: 1 }, dragStyle]}>
        <WordTile
          {...tileProps}
          style={{ flexGrow: 1, justifyContent: 'flex-start' }}
          onPress={wasDragged ? undefined : onPress}
        />
      </Animated.View>
    </GestureDetector>
  );
}
