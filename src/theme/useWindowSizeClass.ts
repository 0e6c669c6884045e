import {useWindowDimensions} from 'react-native';

export type WindowSizeClass = 'compact' | 'medium' | 'expanded';

const MEDIUM_MIN_WIDTH_DP = 600;
const EXPANDED_MIN_WIDTH_DP = 960;

/** Follows the window, not the device, so that rotation and split view change the layout. */
export function useWindowSizeClass(): WindowSizeClass {
  const {width} = useWindowDimensions();
  if (width >= EXPANDED_MIN_WIDTH_DP) {
    return 'expanded';
  }
  return width >= MEDIUM_MIN_WIDTH_DP ? 'medium' : 'compact';
}
