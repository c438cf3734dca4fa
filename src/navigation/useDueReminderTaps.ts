import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/src/hooks/useServices';

/** Opens Review, with Home beneath it, when the learner taps the due-review reminder. */
export function useDueReminderTaps(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToDueReminderTaps(() =>
        navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Review' }] }),
      ),
    [navigation, reminders],
  );
}
