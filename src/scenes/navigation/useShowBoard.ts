import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useCallback, useContext} from 'react';

/** Returns a function that shows a play on the board, in place of an open board or pattern library. */
export function useShowBoard(): (playId: string) => void {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    playId => {
      const routeNames =
        container?.getRootState()?.routes.map(route => route.name) ?? [];
      if (routeNames.includes('Board')) {
        container?.dispatch(StackActions.popTo('Board', {playId}));
      } else if (routeNames.at(-1) === 'Patterns') {
        container?.dispatch(StackActions.replace('Board', {playId}));
      } else {
        container?.dispatch(StackActions.push('Board', {playId}));
      }
    },
    [container],
  );
}
