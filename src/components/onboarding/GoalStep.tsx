import { sumBy } from 'es-toolkit';

import { StepLayout } from '@/src/components/onboarding/StepLayout';
import type { StepProps } from '@/src/components/onboarding/stepProps';
import { DailyGoalOptions } from '@/src/components/settings/DailyGoalOptions';
import { HighlightCard } from '@/src/components/settings/HighlightCard';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { getLessonOutlines, getTrack } from '@/src/data/catalog';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { commonStrings } from '@/src/strings/common';
import { onboardingStrings } from '@/src/strings/onboarding';

type Props = StepProps & { onContinue: () => void };

export function GoalStep({ settings, onChange, onContinue }: Props) {
  const isCompact = useIsCompact();
  const lessons = getLessonOutlines(settings.activeTrackId);
  const dayCount = Math.ceil(sumBy(lessons, (lesson) => lesson.estMinutes) / settings.dailyGoalMin);

  return (
    <StepLayout
      stepIndex={1}
      title={onboardingStrings.goalTitle}
      message={onboardingStrings.goalMessage}
      actions={<Button label={commonStrings.continue} onPress={onContinue} />}
    >
      {/* On a small screen, the estimate would push the warning out of view. */}
      {!isCompact && (
        <HighlightCard
          label={onboardingStrings.estimateLabel}
          value={onboardingStrings.dayCount(dayCount)}
          art="target"
        >
          <AppText variant="captionStrong" color="onPrimaryContainer">
            {onboardingStrings.lessonCount(lessons.length)}{' '}
            {getTrack(settings.activeTrackId).titleVi}
          </AppText>
        </HighlightCard>
      )}
      <DailyGoalOptions
        dailyGoalMin={settings.dailyGoalMin}
        onChange={(dailyGoalMin) => onChange({ dailyGoalMin })}
      />
      <Notice
        severity="warning"
        icon="alert-outline"
        message={onboardingStrings.reinstallWarning}
      />
    </StepLayout>
  );
}
