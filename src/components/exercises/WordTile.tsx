import { OptionButton, type OptionButtonProps } from '@/src/components/exercises/OptionButton';
import { OPTION_COLORS } from '@/src/components/exercises/optionStatus';
import { RubyWord } from '@/src/components/chinese/RubyWord';
import type { Expression } from '@/src/domain/course';
import { useHanziScript } from '@/src/hooks/useHanziScript';

export type WordTileProps = Omit<OptionButtonProps, 'children'> & { expression: Expression };

export function WordTile({ expression, ...buttonProps }: WordTileProps) {
  const { getHanzi } = useHanziScript();
  return (
    <OptionButton aria-label={`${getHanzi(expression)}, ${expression.pinyin}`} {...buttonProps}>
      <RubyWord expression={expression} color={OPTION_COLORS[buttonProps.status].text} />
    </OptionButton>
  );
}
