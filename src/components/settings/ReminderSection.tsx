import { useState } from 'react';

import { PermissionNotice } from '@/src/components/settings/PermissionNotice';
import { ReminderTimeOptions } from '@/src/components/settings/ReminderTimeOptions';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { DUE_REMINDER_MIN_CARD_COUNT } from '@/src/domain/reminderPlan';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { updateSettings } from '@/src/store/actions';
import { selectReminderPermission, selectSettings } from '@/src/store/selectors';
import { reminderStrings } from '@/src/strings/reminders';
import { settingsStrings } from '@/src/strings/settings';

export function ReminderSection() {
  const dispatch = useAppDispatch();
  const { reminderOn, reminderTime, dueReminderOn } = useAppSelector(selectSettings);
  const permission = useAppSelector(selectReminderPermission);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const closeTimeSheet = () => setIsTimeSheetOpen(false);
  const isGranted = permission === 'granted';
  const isDailyReminderOn = isGranted && reminderOn;

  return (
    <>
      <ListSection title={settingsStrings.reminderSection}>
        {!isGranted && <PermissionNotice isDenied={permission === 'denied'} />}
        <SwitchRow
          title={reminderStrings.daily.name}
          description={settingsStrings.dailyReminderDescription}
          icon="bell-outline"
          isOn={isDailyReminderOn}
          isDisabled={!isGranted}
          onChange={(isOn) => dispatch(updateSettings({ reminderOn: isOn }))}
        />
        {isDailyReminderOn && (
          <ListRow
            title={settingsStrings.reminderTime}
            description={reminderTime}
            leading={<IconTile icon="clock-outline" />}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
        <SwitchRow
          title={reminderStrings.due.name}
          description={settingsStrings.dueReminderDescription(DUE_REMINDER_MIN_CARD_COUNT)}
          icon="cards-outline"
          isOn={isGranted && dueReminderOn}
          isDisabled={!isGranted}
          onChange={(isOn) => dispatch(updateSettings({ dueReminderOn: isOn }))}
        />
      </ListSection>

      {isTimeSheetOpen && (
        <BottomSheet title={settingsStrings.reminderTime} onClose={closeTimeSheet}>
          <ReminderTimeOptions
            time={reminderTime}
            onChange={(time) => dispatch(updateSettings({ reminderTime: time }))}
          />
          <Button label={settingsStrings.done} onPress={closeTimeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
