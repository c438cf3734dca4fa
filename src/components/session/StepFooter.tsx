import type { ComponentProps } from 'react';

import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { ScreenFooter } from '@/src/components/ui/ScreenFooter';

type Props = ComponentProps<typeof Button> & { stepKey?: string | number };

/** The button that moves a flow on by exactly one step, however quickly it is tapped. */
export function StepFooter({ stepKey, ...buttonProps }: Props) {
  return (
    <ScreenFooter>
      <DoubleTapGuard resetKey={stepKey}>
        <Button {...buttonProps} />
      </DoubleTapGuard>
    </ScreenFooter>
  );
}
