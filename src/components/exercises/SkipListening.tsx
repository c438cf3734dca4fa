import { useEffect, useState } from 'react';

import { Button } from '@/src/components/ui/Button';
import { ConfirmSheet } from '@/src/components/ui/ConfirmSheet';
import { useServices } from '@/src/hooks/useServices';
import { exerciseStrings } from '@/src/strings/exercises';

type Props = { onSkip: () => void };

/** Offers to skip an exercise that is answered by ear. It asks by itself on a muted device. */
export function SkipListening({ onSkip }: Props) {
  const { deviceVolume } = useServices();
  const [reason, setReason] = useState<'muted' | 'requested'>();

  useEffect(() => {
    void deviceVolume.isMuted().then((isMuted) => {
      if (isMuted) setReason('muted');
    });
  }, [deviceVolume]);

  return (
    <>
      <Button
        variant="text"
        label={exerciseStrings.cannotListen}
        onPress={() => setReason('requested')}
      />
      {reason && (
        <ConfirmSheet
          title={reason === 'muted' ? exerciseStrings.mutedTitle : exerciseStrings.skipTitle}
          message={exerciseStrings.skipMessage}
          confirmLabel={exerciseStrings.skip}
          cancelLabel={exerciseStrings.keepListening}
          onConfirm={onSkip}
          onCancel={() => setReason(undefined)}
        />
      )}
    </>
  );
}
