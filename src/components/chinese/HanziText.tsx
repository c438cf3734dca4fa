import { AppText, type AppTextProps } from '@/src/components/ui/AppText';
import { useHanziScript } from '@/src/hooks/useHanziScript';
import { fontFamily, MIN_LINE_HEIGHT_RATIO } from '@/src/theme/tokens';

type Props = Omit<AppTextProps, 'variant'> & { size?: number };

const LANGUAGE_TAGS = { simplified: 'zh-CN', traditional: 'zh-TW' };

/** Chinese characters in the font of the learner's script. `getHanzi` picks the characters. */
export function HanziText({ size = 24, style, ...textProps }: Props) {
  const { script } = useHanziScript();
  return (
    <AppText
      accessibilityLanguage={LANGUAGE_TAGS[script]}
      {...textProps}
      style={[
        {
          fontFamily: fontFamily[script],
          fontSize: size,
          lineHeight: Math.round(size * MIN_LINE_HEIGHT_RATIO),
          includeFontPadding: false,
        },
        style,
      ]}
    />
  );
}
