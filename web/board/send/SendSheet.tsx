import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {useTheme} from 'theme';
import {shareApi} from '../shareApi';
import {useKeyDown} from '../useKeyDown';
import {useRequest} from '../useRequest';
import {LinkDetails} from './LinkDetails';
import {styles} from './styles';

interface SendSheetProps {
  play: Play;
  onClose: () => void;
}

function createShare(play: Play): Promise<string> {
  return shareApi.createShare(play, null);
}

export function SendSheet({play, onClose}: SendSheetProps): ReactElement {
  const {colors} = useTheme();
  const {result, retry} = useRequest(createShare, play);
  useKeyDown(({key}) => key === 'Escape' && onClose());
  return (
    <Sheet title={translate('webBoard.send.title')} onClose={onClose}>
      {result === null && (
        <View role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden size="large" color={colors.link} />
          <Text color="textSecondary">
            {translate('webBoard.send.creating')}
          </Text>
        </View>
      )}
      {result?.status === 'rejected' && (
        <Notice
          tone="danger"
          message={translate(
            navigator.onLine ? 'webBoard.send.failed' : 'webBoard.send.offline',
          )}
          action={{label: translate('common.retry'), onPress: retry}}
        />
      )}
      {result?.status === 'fulfilled' && <LinkDetails shareId={result.value} />}
    </Sheet>
  );
}
