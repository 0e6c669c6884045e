import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPEC_NAMES} from 'domain/bag/limits';
import type {Frame} from 'domain/bag/schema';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {radii, spacing} from 'theme';

/** Shows the specs that the user entered. */
export function SpecTiles({frame}: {frame: Frame}): ReactElement | null {
  const specs = SPEC_NAMES.flatMap(name => {
    const value = frame[name];
    return value === null ? [] : [{name, value}];
  });
  if (specs.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {specs.map(({name, value}) => (
        <Card key={name} accessible style={styles.tile}>
          <Text variant="label" color="textSecondary">
            {translate(`bag.spec.${name}.label`)}
          </Text>
          <Text variant="subheading">
            {translate(`bag.spec.${name}.value`, {value})}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    minWidth: 80,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.field + 2,
  },
});
