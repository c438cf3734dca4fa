import { useState } from 'react';

import { DrillPlayer } from '@/src/components/drill/DrillPlayer';
import { getLevels } from '@/src/components/ear-training/levels';
import { getEarDrill } from '@/src/data/earDrills';
import { getRequired, indexById } from '@/src/data/recordIndex';
import { useAppStore } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/routes';
import { selectAttempts } from '@/src/store/selectors';
import { earTrainingStrings } from '@/src/strings/earTraining';

export function EarDrillScreen({ route }: ScreenProps<'EarDrill'>) {
  const { skill, levelId } = route.params;
  const store = useAppStore();
  const [exercises] = useState(() => getEarDrill(skill, levelId, selectAttempts(store.getState())));
  const level = getRequired(indexById(getLevels(skill)), levelId, 'levelId');
  const title = earTrainingStrings.drillTitle(earTrainingStrings.skills[skill], level.titleVi);

  return <DrillPlayer title={title} exercises={exercises} />;
}
