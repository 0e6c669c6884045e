import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppMark} from 'components/AppMark';
import {Card} from 'components/Card';
import {PlayPreview} from 'components/PlayPreview';
import {Text} from 'components/Text';
import type {Sport} from 'domain/court';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import {translate} from 'i18n';
import {styles} from './styles';

const APP_MARK_SIZE_DP = 32;
const PREVIEW_SIZE_DP = {width: 332, height: 460};

function ExamplePlay({sport}: {sport: Sport}): ReactElement {
  const play = useMemo(
    () =>
      buildPatternPlay(PATTERNS.filter(pattern => pattern.sport === sport)[0]),
    [sport],
  );
  return (
    <View style={styles.example}>
      <PlayPreview key={play.id} play={play} {...PREVIEW_SIZE_DP} />
    </View>
  );
}

/** With `exampleSport`, it also loops one of that sport's patterns. */
export function Intro({exampleSport}: {exampleSport?: Sport}): ReactElement {
  return (
    <Card variant="panel" style={styles.intro}>
      <View style={styles.brand}>
        <AppMark size={APP_MARK_SIZE_DP} />
        <Text variant="subheading" color="onDark">
          {translate('common.appName')}
        </Text>
      </View>
      <Text role="heading" variant="title" color="onDark">
        {translate('webBoard.introTitle')}
      </Text>
      <Text color="onDarkSecondary" style={styles.introMessage}>
        {translate('webBoard.introMessage')}
      </Text>
      {exampleSport && <ExamplePlay sport={exampleSport} />}
    </Card>
  );
}
