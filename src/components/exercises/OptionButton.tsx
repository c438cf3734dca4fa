import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { OPTION_COLORS, type OptionStatus } from '@/src/components/exercises/optionStatus';
import { PressableScale } from '@/src/components/ui/PressableScale';
import { BUTTON_HEIGHT, radius, spacing } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

export type OptionButtonProps = ComponentProps<typeof PressableScale> & { status: OptionStatus };

/** The outlined frame of an answer option or tile, coloured by `status`. */
export function OptionButton({ status, style, ...pressableProps }: OptionButtonProps) {
  const colors = useColors();
  const { background, border } = OPTION_COLORS[status];
  return (
    <PressableScale
      {...pressableProps}
      style={[
        styles.option,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: BUTTON_HEIGHT,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderRadius: radius.button,
  },
});
