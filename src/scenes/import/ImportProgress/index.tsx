import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ProgressBar} from 'components/ProgressBar';
import {spacing, useTheme} from 'theme';

interface ImportProgressProps {
  label: string;
  /** From 0 to 1. A download reports no progress, so 0 shows a spinner. */
  fraction: number;
}

export function ImportProgress(props: ImportProgressProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      {props.fraction === 0 ? (
        <ActivityIndicator aria-label={props.label} color={colors.link} />
      ) : (
        <ProgressBar {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {height: spacing.xl, justifyContent: 'center'},
});
