import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durationMs, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = {
  side: keyof typeof HIDDEN_ANGLES;
  isVisible: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** In degrees. Opposite signs turn both faces in the same direction. */
const HIDDEN_ANGLES = { front: 180, back: -180 };

/** One side of a flashcard. It fills its parent, and scrolls if its content is taller. */
export function FlashcardFace({ side, isVisible, onPress, children }: Props) {
  const colors = useColors();
  const targetAngle = isVisible ? 0 : HIDDEN_ANGLES[side];
  const angle = useDerivedValue(() => withTiming(targetAngle, { duration: durationMs.long }));
  const flipStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(angle.get()) < 90 ? 1 : 0,
    transform: [{ perspective: 1400 }, { rotateY: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View
      testID={`flashcard-${side}-face`}
      aria-hidden={!isVisible}
      style={[
        StyleSheet.absoluteFill,
        styles.face,
        { backgroundColor: colors.surface },
        !isVisible && styles.hiddenFace,
        flipStyle,
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.scrollContent}
      >
        {/* Screen readers reach the controls inside, and flip with the button below the card. */}
        <Pressable
          testID={`flashcard-${side}`}
          accessible={false}
          onPress={onPress}
          style={styles.content}
        >
          {children}
        </Pressable>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: radius.card, overflow: 'hidden' },
  hiddenFace: { pointerEvents: 'none' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: spacing.lg },
});
