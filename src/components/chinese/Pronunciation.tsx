import { AppText } from '@/src/components/ui/AppText';
import type { Expression } from '@/src/domain/course';
import { useViReading } from '@/src/hooks/useViReading';

type Props = { expression: Expression; isCentered?: boolean };

/** A line of pinyin and, where it is shown, a line with the Vietnamese-style reading. */
export function Pronunciation({ expression, isCentered = false }: Props) {
  const viReading = useViReading(expression);
  return (
    <>
      <AppText
        variant="bodyStrong"
        color={viReading ? 'text' : 'onPrimaryContainer'}
        isCentered={isCentered}
      >
        {expression.pinyin}
      </AppText>
      {viReading && (
        <AppText color="accent" isCentered={isCentered}>
          {viReading}
        </AppText>
      )}
    </>
  );
}
