import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { GoalStep } from '@/src/components/onboarding/GoalStep';
import { ReminderStep } from '@/src/components/onboarding/ReminderStep';
import type { StepProps } from '@/src/components/onboarding/stepProps';
import { TrackStep } from '@/src/components/onboarding/TrackStep';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import { TrackContext } from '@/src/theme/useColors';

// A stack, so that Android back and the iOS back swipe return to the previous step.
const Steps = createNativeStackNavigator<{
  TrackStep: undefined;
  GoalStep: undefined;
  ReminderStep: undefined;
}>();

export function OnboardingScreen() {
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const stepProps: StepProps = {
    settings,
    onChange: (changes) => setSettings((previous) => ({ ...previous, ...changes })),
  };

  return (
    <TrackContext value={settings.activeTrackId}>
      <Steps.Navigator screenOptions={{ headerShown: false }}>
        <Steps.Screen name="TrackStep">
          {({ navigation }) => (
            <TrackStep {...stepProps} onContinue={() => navigation.navigate('GoalStep')} />
          )}
        </Steps.Screen>
        <Steps.Screen name="GoalStep">
          {({ navigation }) => (
            <GoalStep {...stepProps} onContinue={() => navigation.navigate('ReminderStep')} />
          )}
        </Steps.Screen>
        <Steps.Screen name="ReminderStep">{() => <ReminderStep {...stepProps} />}</Steps.Screen>
      </Steps.Navigator>
    </TrackContext>
  );
}
