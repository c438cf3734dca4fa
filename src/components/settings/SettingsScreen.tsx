import { useNavigation } from '@react-navigation/native';

import { AccountRow } from '@/src/components/account/AccountRow';
import { PlanSection } from '@/src/components/settings/PlanSection';
import { ReminderSection } from '@/src/components/settings/ReminderSection';
import { StudySection } from '@/src/components/settings/StudySection';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { TabHeader } from '@/src/components/ui/TabHeader';
import { aboutStrings } from '@/src/strings/about';
import { appStrings } from '@/src/strings/app';
import { settingsStrings } from '@/src/strings/settings';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <TabHeader title={appStrings.tabs.Settings} />
      <ScreenBody>
        <ListSection>
          <AccountRow />
        </ListSection>
        <StudySection />
        <ReminderSection />
        <PlanSection />
        <ListSection title={settingsStrings.infoSection}>
          <ListRow
            title={aboutStrings.title}
            description={settingsStrings.aboutDescription}
            leading={<IconTile icon="information-outline" />}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            title={aboutStrings.licensesTitle}
            description={settingsStrings.licensesDescription}
            leading={<IconTile icon="file-document-outline" />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListSection>
      </ScreenBody>
    </Screen>
  );
}
