import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '@/src/components/about/AboutScreen';
import { LicensesScreen } from '@/src/components/about/LicensesScreen';
import { LicenseTextScreen } from '@/src/components/about/LicenseTextScreen';
import { AccountScreen } from '@/src/components/account/AccountScreen';
import { CategoryDrillScreen } from '@/src/components/drill/CategoryDrillScreen';
import { EarDrillScreen } from '@/src/components/ear-training/EarDrillScreen';
import { EarTrainingScreen } from '@/src/components/ear-training/EarTrainingScreen';
import { TonePrimerScreen } from '@/src/components/ear-training/TonePrimerScreen';
import { ExtendedPracticeScreen } from '@/src/components/extendedPractice/ExtendedPracticeScreen';
import { ExtendedSetScreen } from '@/src/components/extendedPractice/ExtendedSetScreen';
import { HandsFreePlayerScreen } from '@/src/components/hands-free/HandsFreePlayerScreen';
import { HandsFreeScreen } from '@/src/components/hands-free/HandsFreeScreen';
import { LessonScreen } from '@/src/components/lesson/LessonScreen';
import { OnboardingScreen } from '@/src/components/onboarding/OnboardingScreen';
import { PhraseDisplayScreen } from '@/src/components/phrases/PhraseDisplayScreen';
import { PhrasesScreen } from '@/src/components/phrases/PhrasesScreen';
import { RemoveAdsScreen } from '@/src/components/removeAds/RemoveAdsScreen';
import { FlashcardScreen } from '@/src/components/review/FlashcardScreen';
import { ReviewScreen } from '@/src/components/review/ReviewScreen';
import { TrackMapScreen } from '@/src/components/tracks/TrackMapScreen';
import { VocabularyScreen } from '@/src/components/vocabulary/VocabularyScreen';
import { useAppSelector } from '@/src/hooks/useStore';
import type { StackParamList } from '@/src/navigation/routes';
import { StackScreenLayout } from '@/src/navigation/StackScreenLayout';
import { TabNavigator } from '@/src/navigation/TabNavigator';
import { selectIsOnboarded } from '@/src/store/selectors';

const Stack = createNativeStackNavigator<StackParamList>();

type StackType = typeof Stack;

// Types `useNavigation()` in every component.
declare module '@react-navigation/core' {
  interface RootNavigator extends StackType {}
}

export function RootNavigator() {
  const isOnboarded = useAppSelector(selectIsOnboarded);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
    >
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TrackMap" component={TrackMapScreen} />
          <Stack.Screen name="Lesson" component={LessonScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="Vocabulary" component={VocabularyScreen} />
          <Stack.Screen name="Flashcard" component={FlashcardScreen} />
          <Stack.Screen name="HandsFree" component={HandsFreeScreen} />
          <Stack.Screen
            name="HandsFreePlayer"
            component={HandsFreePlayerScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Phrases" component={PhrasesScreen} />
          <Stack.Screen name="PhraseDisplay" component={PhraseDisplayScreen} />
          <Stack.Screen name="EarTraining" component={EarTrainingScreen} />
          <Stack.Screen name="EarDrill" component={EarDrillScreen} />
          <Stack.Screen name="TonePrimer" component={TonePrimerScreen} />
          <Stack.Screen name="CategoryDrill" component={CategoryDrillScreen} />
          <Stack.Screen name="ExtendedPractice" component={ExtendedPracticeScreen} />
          <Stack.Screen name="ExtendedSet" component={ExtendedSetScreen} />
          <Stack.Screen name="RemoveAds" component={RemoveAdsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes Account when a restored profile ends onboarding or a reset restarts it. */}
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}
      />
    </Stack.Navigator>
  );
}
