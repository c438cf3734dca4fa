import { ListRow } from '@/src/components/ui/ListRow';
import { ListSection } from '@/src/components/ui/ListSection';
import { Notice } from '@/src/components/ui/Notice';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenList } from '@/src/components/ui/ScreenList';
import { getLicenseSections } from '@/src/data/licenses';
import type { ScreenProps } from '@/src/navigation/routes';
import { aboutStrings } from '@/src/strings/about';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>) {
  return (
    <Screen>
      <ScreenHeader title={aboutStrings.licensesTitle} />
      <ScreenList
        data={getLicenseSections()}
        keyExtractor={({ category }) => category}
        ListHeaderComponent={<Notice icon="heart-outline" message={aboutStrings.licensesIntro} />}
        renderItem={({ item: { category, entries } }) => (
          <ListSection title={aboutStrings.licenseCategories[category]}>
            {entries.map((entry) => (
              <ListRow
                key={entry.name}
                title={entry.name}
                description={aboutStrings.licenseSummary(entry.license, entry.credit)}
                onPress={() => navigation.navigate('LicenseText', { name: entry.name })}
              />
            ))}
          </ListSection>
        )}
      />
    </Screen>
  );
}
