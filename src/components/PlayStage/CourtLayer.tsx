import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {DisplayListView} from 'components/DisplayListView';
import {getEquipment} from 'domain/play/records';
import {drawCourt} from 'drawing/court';
import {drawEquipment} from 'drawing/pieces';
import {useTheme} from 'theme';
import type {LayerProps} from './layerProps';

export const CourtLayer = memo(
  ({play, viewport, selectedId, hiddenIds}: LayerProps) => {
    const {name: themeName} = useTheme();
    const equipment = getEquipment(play).filter(
      ({id}) => !hiddenIds.includes(id),
    );
    const shapes = [
      ...drawCourt(play.sport, viewport, themeName),
      ...drawEquipment(equipment, viewport, selectedId),
    ];
    return (
      <View style={StyleSheet.absoluteFill}>
        <DisplayListView
          shapes={shapes}
          width={viewport.width}
          height={viewport.height}
        />
      </View>
    );
  },
);
