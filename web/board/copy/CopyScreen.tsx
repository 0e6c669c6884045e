import {useEffect, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {duplicatePlay} from 'domain/play/createPlay';
import {normalizePlay} from 'domain/play/normalizePlay';
import {playSchema} from 'domain/play/schema';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {hasErrorCode} from 'services/ServiceError';
import {useTheme} from 'theme';
import {shareApi} from '../shareApi';
import {useRequest} from '../useRequest';

interface CopyScreenProps {
  shareId: string;
  onCopy: (play: Play) => void;
  onBack: () => void;
}

async function fetchCopy(shareId: string): Promise<Play> {
  const {playJson} = await shareApi.getShare(shareId);
  const play = normalizePlay(playSchema.parse(playJson));
  // A title of only spaces is valid in a share but not in a new play.
  return duplicatePlay(
    play,
    play.title.trim() || translate('playbook.newPlay'),
  );
}

/** Downloads a share and passes a copy of its play to `onCopy`. */
export function CopyScreen({
  shareId,
  onCopy,
  onBack,
}: CopyScreenProps): ReactElement {
  const {colors} = useTheme();
  const {result, retry} = useRequest(fetchCopy, shareId);

  useEffect(() => {
    if (result?.status === 'fulfilled') {
      onCopy(result.value);
    }
  }, [result, onCopy]);

  if (result?.status !== 'rejected') {
    return (
      <ActivityIndicator
        aria-label={translate('webBoard.copy.loading')}
        size="large"
        color={colors.link}
        style={styles.spinner}
      />
    );
  }
  const isNotFound = hasErrorCode(result.reason, 'notFound');
  const cause = isNotFound ? 'notFound' : 'failed';
  return (
    <EmptyState
      icon={isNotFound ? 'link-variant-off' : 'cloud-off-outline'}
      title={translate(`webBoard.copy.${cause}Title`)}
      message={translate(`webBoard.copy.${cause}Message`)}>
      {!isNotFound && (
        <Button label={translate('common.retry')} onPress={retry} />
      )}
      <Button
        variant={isNotFound ? 'primary' : 'secondary'}
        label={translate('webBoard.copy.drawYourOwn')}
        onPress={onBack}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({spinner: {flex: 1}});
