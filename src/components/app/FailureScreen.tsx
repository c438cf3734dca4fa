import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';
import { commonStrings } from '@/src/strings/common';

type Props = { title: string; message: string; onRetry: () => void };

export function FailureScreen({ title, message, onRetry }: Props) {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState art="warning" title={title} message={message} />
      </ScreenBody>
      <ScreenFooter>
        <Button label={commonStrings.retry} onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}
