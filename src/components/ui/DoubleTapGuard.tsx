import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

type Props = {
  /** A change of this value starts the delay again, as mounting does. */
  resetKey?: string | number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const DOUBLE_TAP_DELAY_MS = 300;

/**
 * Ignores touches for a moment after its controls appear, so that the second half of a double tap
 * does not press the control that took the first one's position.
 */
export function DoubleTapGuard({ resetKey = 0, style, children }: Props) {
  const [enabledKey, setEnabledKey] = useState<Props['resetKey']>();
  const isBlocking = enabledKey !== resetKey;

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledKey(resetKey), DOUBLE_TAP_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [resetKey]);

  return (
    <View
      // On a slow phone, a touch can be queued before `pointerEvents` reaches the native view.
      onStartShouldSetResponderCapture={() => isBlocking}
      style={[style, { pointerEvents: isBlocking ? 'none' : 'auto' }]}
    >
      {children}
    </View>
  );
}
