import {useEffect, useMemo, type ReactElement} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {usePlayback} from 'components/playback/usePlayback';
import {PlayStage} from 'components/PlayStage';
import {SURFACE_ASPECT_RATIO} from 'domain/court';
import type {Play} from 'domain/play/types';
import {getCourtColors} from 'drawing/colors';
import {layOutCues} from 'drawing/cueLayout';
import {fitViewport} from 'drawing/viewport';
import {translate} from 'i18n';
import {radii, useTheme} from 'theme';

interface PlayPreviewProps {
  play: Play;
  width: number;
  /** Defaults to the surface's proportions; in any other box the court is centred. */
  height?: number;
}

/** Loops `play` without controls. With reduced motion it shows the whole play, still. */
export function PlayPreview({
  play,
  width,
  height = width / SURFACE_ASPECT_RATIO,
}: PlayPreviewProps): ReactElement {
  const {name: themeName} = useTheme();
  const isMotionReduced = useReducedMotion();
  const playback = usePlayback(play, {isLoopingInitially: true});
  const viewport = useMemo(() => fitViewport({width, height}), [width, height]);
  const cueLayouts = useMemo(
    () => layOutCues(play, viewport),
    [play, viewport],
  );

  const {start} = playback;
  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    start();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        start();
      }
    });
    return () => subscription.remove();
  }, [isMotionReduced, start]);

  const backgroundColor = getCourtColors(play.sport, themeName).surround;
  return (
    <View
      accessible
      role="img"
      aria-label={translate('playback.animation', {title: play.title})}
      style={[styles.preview, {width, height, backgroundColor}]}>
      <PlayStage
        play={play}
        playback={playback}
        viewport={viewport}
        cueLayouts={cueLayouts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {borderRadius: radii.button, overflow: 'hidden'},
});
