import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {createStylesHook, radii} from 'theme';

const TRACK_WIDTH_DP = 50;
const TRACK_HEIGHT_DP = 30;
const THUMB_INSET_DP = 3;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'icon' | 'label' | 'description'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the track is only drawn and takes no touch or focus of its own. */
export function SwitchRow({
  isOn,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const offsetDp = isOn ? TRACK_WIDTH_DP - TRACK_HEIGHT_DP : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(offsetDp, {duration: SLIDE_DURATION_MS})},
    ],
  }));
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.onTrack]}>
          <Animated.View style={[styles.thumb, slideStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    track: {
      width: TRACK_WIDTH_DP,
      height: TRACK_HEIGHT_DP,
      padding: THUMB_INSET_DP,
      borderRadius: radii.pill,
      backgroundColor: colors.textSecondary,
      opacity: 0.7,
    },
    onTrack: {backgroundColor: colors.link, opacity: 1},
    thumb: {
      width: TRACK_HEIGHT_DP - 2 * THUMB_INSET_DP,
      height: TRACK_HEIGHT_DP - 2 * THUMB_INSET_DP,
      borderRadius: radii.pill,
      backgroundColor: colors.card,
    },
  }),
);
