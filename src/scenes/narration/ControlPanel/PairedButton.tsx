import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import {useStyles} from '../styles';

/** Fits the longest label at the default font scale. */
const MIN_WIDTH_DP = 120;

/** Shares a wrapping row equally, and takes a row of its own once large text would break its label. */
export function PairedButton(props: Omit<ButtonProps, 'style'>): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Button
      {...props}
      style={[styles.grow, {flexBasis: MIN_WIDTH_DP * fontScale}]}
    />
  );
}
