import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationMs } from '@/src/theme/tokens';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function PressableScale({ style, onPressIn, ...pressableProps }: Props) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.8 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durationMs.short,
        },
      ]}
    />
  );
}
