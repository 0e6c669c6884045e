import {memo} from 'react';
import {View} from 'react-native';
import {DisplayListView} from 'components/DisplayListView';
import {SURFACE_ASPECT_RATIO} from 'domain/court';
import type {Play} from 'domain/play/types';
import {getCourtColors} from 'drawing/colors';
import {drawThumbnail} from 'drawing/thumbnail';
import {fitViewport} from 'drawing/viewport';
import {useTheme} from 'theme';

interface PlayThumbnailProps {
  play: Play;
  width: number;
  /** Defaults to the surface's proportions; in any other box the court is centred. */
  height?: number;
}

const CORNER_RADIUS_WIDTHS = 0.14;
const MAX_CORNER_RADIUS_DP = 18;

export const PlayThumbnail = memo(
  ({
    play,
    width,
    height = width / SURFACE_ASPECT_RATIO,
  }: PlayThumbnailProps) => {
    const {name: themeName} = useTheme();
    const shapes = drawThumbnail(play, fitViewport({width, height}), themeName);
    const tileStyle = {
      width,
      height,
      borderRadius: Math.min(
        MAX_CORNER_RADIUS_DP,
        width * CORNER_RADIUS_WIDTHS,
      ),
      backgroundColor: getCourtColors(play.sport, themeName).surround,
    };
    return (
      <View style={tileStyle}>
        <DisplayListView shapes={shapes} width={width} height={height} />
      </View>
    );
  },
);
