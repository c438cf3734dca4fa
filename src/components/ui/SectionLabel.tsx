import { AppText } from '@/src/components/ui/AppText';

type Props = { children: string };

export function SectionLabel({ children }: Props) {
  return (
    <AppText role="heading" variant="label" color="textMuted">
      {children}
    </AppText>
  );
}
