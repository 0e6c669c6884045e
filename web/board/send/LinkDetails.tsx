import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useShowToast} from 'components/Toast';
import {translate} from 'i18n';
import {useWindowSizeClass} from 'theme';
import {urlScheme} from '../../../app.json';
import {shareApi} from '../shareApi';
import {QrCode} from './QrCode';
import {styles} from './styles';

const QR_CODE_SIZE_DP = 196;

export function LinkDetails({shareId}: {shareId: string}): ReactElement {
  const showToast = useShowToast();
  const isPhone = useWindowSizeClass() === 'compact';
  const url = shareApi.getShareUrl(shareId);

  const copyLink = async () => {
    try {
      await navigator.clipboard.writeText(url);
      showToast({message: translate('webBoard.send.copied')});
    } catch {
      showToast({message: translate('webBoard.send.copyFailed')});
    }
  };

  return (
    <>
      <Text color="textSecondary">
        {translate(isPhone ? 'webBoard.send.scanOrOpen' : 'webBoard.send.scan')}
      </Text>
      <Card style={styles.linkCard}>
        <QrCode
          text={url}
          label={translate('webBoard.send.qrCode')}
          size={QR_CODE_SIZE_DP}
        />
        <Text
          selectable
          variant="captionStrong"
          color="link"
          style={styles.centeredText}>
          {url}
        </Text>
      </Card>
      <View style={styles.actions}>
        <Button
          variant={isPhone ? 'secondary' : 'primary'}
          label={translate('webBoard.send.copyLink')}
          onPress={() => void copyLink()}
          style={styles.action}
        />
        <Button
          variant={isPhone ? 'primary' : 'secondary'}
          label={translate('webBoard.send.openInApp')}
          onPress={() => location.assign(`${urlScheme}://p/${shareId}`)}
          style={styles.action}
        />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.centeredText}>
        {translate('webBoard.send.visibility')}
      </Text>
    </>
  );
}
