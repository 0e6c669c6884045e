import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useCardStyles} from 'components/Card';
import {CourtThumbnail} from 'components/CourtThumbnail';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {SPORTS, type Sport} from 'domain/court';
import {translate} from 'i18n';
import {createStylesHook, spacing} from 'theme';

const SHORT_WINDOW_HEIGHT_DP = 700;

interface SportPickerProps {
  value: Sport;
  onChange: (sport: Sport) => void;
}

export function SportPicker({value, onChange}: SportPickerProps): ReactElement {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const thumbnailWidth =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT_DP ? 36 : 62;
  return (
    <View
      role="radiogroup"
      aria-label={translate('playbook.sportFilter')}
      style={styles.row}>
      {SPORTS.map(sport => (
        <Touchable
          key={sport}
          role="radio"
          aria-checked={sport === value}
          label={translate(`common.sport.${sport}`)}
          onPress={() => onChange(sport)}
          style={[
            cardStyles.card,
            styles.option,
            sport === value && styles.selected,
          ]}>
          <CourtThumbnail sport={sport} width={thumbnailWidth} />
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {translate(`common.sport.${sport}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    option: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
    selected: {
      borderWidth: 2,
      borderColor: colors.selection,
      paddingVertical: spacing.md - 1,
    },
  }),
);
