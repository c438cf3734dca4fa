import { AppText } from '@/src/components/ui/AppText';
import { Notice } from '@/src/components/ui/Notice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenList } from '@/src/components/ui/ScreenList';
import { getLicenseEntry } from '@/src/data/licenses';
import type { ScreenProps } from '@/src/navigation/routes';
import { aboutStrings } from '@/src/strings/about';

export function LicenseTextScreen({ route }: ScreenProps<'LicenseText'>) {
  const { name, license, credit, paragraphs } = getLicenseEntry(route.params.name);
  return (
    <Screen>
      <ScreenHeader title={name} />
      <ScreenList
        data={paragraphs}
        ListHeaderComponent={
          <Notice icon="license" message={aboutStrings.licenseSummary(license, credit)} />
        }
        renderItem={({ item: paragraph }) => (
          <AppText selectable variant="caption" accessibilityLanguage="en">
            {paragraph}
          </AppText>
        )}
      />
    </Screen>
  );
}
