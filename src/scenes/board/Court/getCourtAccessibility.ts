import type {ViewProps} from 'react-native';
import {getPlayers, getShots} from 'domain/play/records';
import {translate} from 'i18n';
import type {BoardSnapshot} from '../gestures/snapshot';

/** The court is one element, whose actions walk the selection through its pieces and paths. */
export function getCourtAccessibility(
  {play, focus}: BoardSnapshot,
  onSelect: (id: string) => void,
): ViewProps {
  const ids = [...play.pieces, ...play.paths].map(({id}) => id);
  const index = ids.findIndex(id => id === focus.selectedId);
  return {
    accessible: true,
    role: 'img',
    'aria-label': translate('board.court.label', {
      sport: translate(`common.sport.${play.sport}`),
      players: translate('board.court.playerCount', {
        count: getPlayers(play).length,
      }),
      shots: translate('common.shotCount', {count: getShots(play).length}),
    }),
    accessibilityActions: [
      {name: 'selectNext', label: translate('board.court.selectNext')},
      {name: 'selectPrevious', label: translate('board.court.selectPrevious')},
    ],
    onAccessibilityAction: ({nativeEvent: {actionName}}) => {
      const id = ids.at(
        actionName === 'selectNext'
          ? (index + 1) % ids.length
          : Math.max(0, index) - 1,
      );
      if (id !== undefined) {
        onSelect(id);
      }
    },
  };
}
