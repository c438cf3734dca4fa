import { useState } from 'react';

import { StepLayout } from '@/src/components/onboarding/StepLayout';
import type { StepProps } from '@/src/components/onboarding/stepProps';
import { ReminderTimeOptions } from '@/src/components/settings/ReminderTimeOptions';
import { Button } from '@/src/components/ui/Button';
import { useAppDispatch } from '@/src/hooks/useStore';
import { completeOnboarding, requestReminderPermission } from '@/src/store/actions';
import { onboardingStrings } from '@/src/strings/onboarding';

export function ReminderStep({ settings, onChange }: StepProps) {
  const dispatch = useAppDispatch();
  const [isRequestPending, setIsRequestPending] = useState(false);

  async function startWithReminders() {
    setIsRequestPending(true);
    await dispatch(requestReminderPermission());
    dispatch(completeOnboarding(settings));
  }

  function startWithoutReminders() {
    dispatch(completeOnboarding({ ...settings, reminderOn: false, dueReminderOn: false }));
  }

  return (
    <StepLayout
      stepIndex={2}
      title={onboardingStrings.reminderTitle}
      message={onboardingStrings.reminderMessage}
      actions={
        <>
          <Button
            variant="text"
            label={onboardingStrings.startWithoutReminders}
            isDisabled={isRequestPending}
            onPress={startWithoutReminders}
          />
          <Button
            label={onboardingStrings.startWithReminders}
            isLoading={isRequestPending}
            onPress={() => void startWithReminders()}
          />
        </>
      }
    >
      <ReminderTimeOptions
        time={settings.reminderTime}
        onChange={(reminderTime) => onChange({ reminderTime })}
      />
    </StepLayout>
  );
}
