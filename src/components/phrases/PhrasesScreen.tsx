import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupTab } from '@/src/components/phrases/GroupTab';
import { PhraseRow } from '@/src/components/phrases/PhraseRow';
import { AppText } from '@/src/components/ui/AppText';
import { ListSection } from '@/src/components/ui/ListSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenBody } from '@/src/components/ui/ScreenBody';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { getPhraseGroups } from '@/src/data/supplements';
import { phraseStrings } from '@/src/strings/phrases';
import { spacing } from '@/src/theme/tokens';

export function PhrasesScreen() {
  const groups = getPhraseGroups();
  const [selectedGroup, setSelectedGroup] = useState(groups[0]);

  return (
    <Screen>
      <ScreenHeader title={phraseStrings.title} />
      <ScreenBody hasBottomInset>
        <View role="tablist" style={styles.tabs}>
          {groups.map((group) => (
            <GroupTab
              key={group.id}
              group={group}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </View>
        {selectedGroup && (
          <>
            <View>
              <AppText role="heading" variant="heading">
                {selectedGroup.titleVi}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {phraseStrings.hint}
              </AppText>
            </View>
            <ListSection key={selectedGroup.id}>
              {selectedGroup.phrases.map((phrase) => (
                <PhraseRow
                  key={phrase.hanzi}
                  phrase={phrase}
                  isEmergency={selectedGroup.isEmergency}
                />
              ))}
            </ListSection>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xs },
});
