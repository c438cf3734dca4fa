import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Notice } from '@/src/components/ui/Notice';
import { findWord } from '@/src/data/packs';
import { findMainConfusion, getToneConfusions } from '@/src/domain/exercises/toneConfusions';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAttempts } from '@/src/store/selectors';
import { earTrainingStrings } from '@/src/strings/earTraining';

/** The link to the primer, and the learner's main confusion if there is one. */
export function ToneGuidance() {
  const navigation = useNavigation();
  const attempts = useAppSelector(selectAttempts);
  const confusion = findMainConfusion(getToneConfusions(attempts, findWord));

  return (
    <>
      <ListSection>
        <ListRow
          title={earTrainingStrings.primerTitle}
          description={earTrainingStrings.primerDescription}
          leading={<IconTile icon="school-outline" />}
          onPress={() => navigation.navigate('TonePrimer')}
        />
      </ListSection>
      {confusion && (
        <Notice
          severity="warning"
          icon="target"
          message={earTrainingStrings.mainConfusion(confusion.expectedTone, confusion.selectedTone)}
        />
      )}
    </>
  );
}
