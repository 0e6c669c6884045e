import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import type {Playback} from 'components/playback/usePlayback';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import {useStyles} from './styles';

export function Controls({playback}: {playback: Playback}): ReactElement {
  const styles = useStyles();
  const {status, speed, isLooping} = playback;
  const isPlaying = status === 'playing';
  const isEmpty = playback.timeline.steps.length === 0;
  return (
    <>
      <IconButton
        icon="skip-previous"
        iconSize={28}
        label={translate('playback.previousShot')}
        disabled={isEmpty}
        onPress={playback.goToPreviousShot}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        iconSize={32}
        color="onAccent"
        label={translate(isPlaying ? 'playback.pause' : 'playback.play')}
        disabled={isEmpty}
        onPress={isPlaying ? playback.pause : playback.start}
        style={styles.playButton}
      />
      <IconButton
        icon="skip-next"
        iconSize={28}
        label={translate('playback.nextShot')}
        disabled={isEmpty}
        onPress={playback.goToNextShot}
      />
      <IconButton
        icon="stop"
        iconSize={26}
        label={translate('playback.stop')}
        disabled={status === 'stopped'}
        onPress={playback.stop}
      />
      <IconButton
        role="switch"
        aria-checked={isLooping}
        icon="repeat"
        iconSize={22}
        color={isLooping ? 'onSelection' : 'text'}
        label={translate('playback.loop')}
        disabled={isEmpty}
        onPress={playback.toggleLoop}
        style={isLooping && styles.loopButtonOn}
      />
      <Touchable
        label={translate('playback.speed', {speed})}
        disabled={isEmpty}
        onPress={playback.cycleSpeed}
        style={styles.speedButton}>
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {translate('playback.speedValue', {speed})}
        </Text>
      </Touchable>
    </>
  );
}
