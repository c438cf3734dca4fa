import { AppText } from '@/src/components/ui/AppText';
import { useIsCompact } from '@/src/hooks/useIsCompact';

type Props = { title: string };

/** A compact screen omits the title, so that the field and its error fit above the keyboard. */
export function FormTitle({ title }: Props) {
  const isCompact = useIsCompact();
  if (isCompact) return null;
  return (
    <AppText role="heading" variant="title">
      {title}
    </AppText>
  );
}
