import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from 'theme';

const TONE_COLORS = {
  neutral: {fill: 'control', content: 'text'},
  strong: {fill: 'selection', content: 'onSelection'},
  accent: {fill: 'accent', content: 'onAccent'},
  danger: {fill: 'dangerTint', content: 'danger'},
  onDark: {fill: 'onDarkControl', content: 'onDark'},
} satisfies Record<string, {fill: ColorName; content: ColorName}>;

interface TagProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
}

export const Tag = memo(({label, tone = 'neutral', icon}: TagProps) => {
  const {colors} = useTheme();
  const {fill, content} = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[fill]}]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text
        variant="label"
        color={content}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
