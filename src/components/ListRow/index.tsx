import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {spacing} from 'theme';
import {useIsNarrow} from 'theme/useIsNarrow';

interface RowContentProps {
  icon: IconName;
  label: string;
  description?: string;
  trailing?: ReactNode;
}

function RowContent({
  icon,
  label,
  description,
  trailing,
}: RowContentProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <>
      {!isNarrow && <Icon name={icon} />}
      <View style={styles.texts}>
        <Text variant="subheading">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
}

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  description?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A row of a `ListSection` that is one control. */
export function ListRow({
  icon,
  description,
  trailing = <Icon name="chevron-right" />,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable accessibilityHint={description} {...props} style={styles.row}>
      <RowContent
        icon={icon}
        label={props.label}
        description={description}
        trailing={trailing}
      />
    </Touchable>
  );
}

/** A row of a `ListSection` that is not itself a control. */
export function StaticListRow(props: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  texts: {flex: 1},
});
