import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { StepLayout } from '@/src/components/onboarding/StepLayout';
import type { StepProps } from '@/src/components/onboarding/stepProps';
import { TrackCard } from '@/src/components/onboarding/TrackCard';
import { Button } from '@/src/components/ui/Button';
import { getTracks } from '@/src/data/catalog';
import { commonStrings } from '@/src/strings/common';
import { onboardingStrings } from '@/src/strings/onboarding';
import { spacing } from '@/src/theme/tokens';
import { TrackContext } from '@/src/theme/useColors';

type Props = StepProps & { onContinue: () => void };

export function TrackStep({ settings, onChange, onContinue }: Props) {
  const navigation = useNavigation();
  return (
    <StepLayout
      stepIndex={0}
      title={onboardingStrings.trackTitle}
      message={onboardingStrings.trackMessage}
      actions={
        <>
          <Button
            variant="text"
            label={onboardingStrings.signIn}
            onPress={() => navigation.navigate('Account')}
          />
          <Button label={commonStrings.continue} onPress={onContinue} />
        </>
      }
    >
      <View role="radiogroup" style={styles.grid}>
        {getTracks().map((track) => (
          <TrackContext key={track.id} value={track.id}>
            <TrackCard
              track={track}
              isSelected={track.id === settings.activeTrackId}
              onPress={() => onChange({ activeTrackId: track.id })}
            />
          </TrackContext>
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
