import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH_DP = 360;

/** True on a small phone or with large text, where decoration gives its space to the text. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_DP;
}
