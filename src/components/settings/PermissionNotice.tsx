import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch } from '@/src/hooks/useStore';
import { requestReminderPermission } from '@/src/store/actions';
import { settingsStrings } from '@/src/strings/settings';
import { spacing } from '@/src/theme/tokens';

type Props = { isDenied: boolean };

/** Explains why reminders are disabled. With `isDenied`, only the system settings can allow them. */
export function PermissionNotice({ isDenied }: Props) {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();

  return (
    <View style={styles.container}>
      <Notice severity="warning" icon="bell-off-outline" message={settingsStrings.permissionNote} />
      {isDenied ? (
        <Button
          variant="tonal"
          label={settingsStrings.openSystemSettings}
          onPress={() => void reminders.openSystemSettings()}
        />
      ) : (
        <Button
          variant="tonal"
          label={settingsStrings.requestPermission}
          onPress={() => void dispatch(requestReminderPermission())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.lg },
});
