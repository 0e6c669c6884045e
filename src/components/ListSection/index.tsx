import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of `ListRow`s under an optional heading. */
export function ListSection({title, children}: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          color="textSecondary"
          style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  title: {marginHorizontal: spacing.sm},
  card: {paddingVertical: spacing.xs},
});
