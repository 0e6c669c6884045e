import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from './styles';

/** The background of a screen, clear of the top and side insets. Content handles the bottom inset. */
export function Screen({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      {children}
    </View>
  );
}
