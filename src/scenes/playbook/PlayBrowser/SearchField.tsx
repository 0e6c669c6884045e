import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {useFieldStyles} from 'components/TextField';
import {translate} from 'i18n';
import {spacing, typography, useTheme} from 'theme';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({value, onChange}: SearchFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const theme = useTheme();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={translate('playbook.search')}
        placeholder={translate('playbook.search')}
        placeholderTextColor={theme.colors.textSecondary}
        keyboardAppearance={theme.name}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          label={translate('playbook.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: 0,
  },
  input: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.sm,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
