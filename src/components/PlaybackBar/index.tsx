import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Playback} from 'components/playback/usePlayback';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import {Controls} from './Controls';
import {Readout} from './Readout';
import {Scrubber} from './Scrubber';
import {useStyles} from './styles';

export {PLAYBACK_BAR_HEIGHT} from './styles';

/** In a narrower window, the readout does not fit beside six 44 dp buttons. */
const MIN_INLINE_READOUT_WIDTH_DP = 384;

export const PlaybackBar = memo(({playback}: {playback: Playback}) => {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_INLINE_READOUT_WIDTH_DP;
  return (
    <View style={styles.bar}>
      <View style={styles.scrubberRow}>
        {playback.timeline.steps.length === 0 ? (
          <View style={styles.emptyTrack}>
            <Text
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {translate('playback.empty')}
            </Text>
          </View>
        ) : (
          <>
            <Scrubber playback={playback} />
            {isNarrow && (
              <View style={styles.trackSide}>
                <Readout playback={playback} />
              </View>
            )}
          </>
        )}
      </View>
      <View style={styles.controlsRow}>
        {!isNarrow && <Readout playback={playback} />}
        <Controls playback={playback} />
      </View>
    </View>
  );
});
