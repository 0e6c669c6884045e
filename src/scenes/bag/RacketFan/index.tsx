import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {radii} from 'theme';
import {Racket} from '../Racket';

const DIAMETER_DP = 200;

/** The illustration of an empty bag: three frames fanned out from their grips. */
export function RacketFan(): ReactElement {
  return (
    <Card style={styles.circle}>
      <View style={[styles.racket, styles.left]}>
        <Racket frameIndex={1} height={112} stringBed="intact" />
      </View>
      <View style={[styles.racket, styles.right]}>
        <Racket frameIndex={2} height={112} stringBed="intact" />
      </View>
      <Racket frameIndex={0} height={144} stringBed="intact" />
    </Card>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER_DP,
    height: DIAMETER_DP,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  racket: {position: 'absolute', top: 66},
  left: {transform: [{translateX: -46}, {rotate: '-38deg'}]},
  right: {transform: [{translateX: 46}, {rotate: '38deg'}]},
});
