import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Divider } from '@/src/components/ui/Divider';
import { SectionLabel } from '@/src/components/ui/SectionLabel';
import { spacing } from '@/src/theme/tokens';

type Props = { title?: string; children: ReactNode };

/** A card of rows with dividers between them, under an optional label. */
export function ListSection({ title, children }: Props) {
  return (
    <View style={title !== undefined && styles.titledSection}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  titledSection: { gap: spacing.sm, marginTop: spacing.xs },
  card: { paddingVertical: 0 },
});
