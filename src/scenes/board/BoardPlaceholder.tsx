import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ScreenHeader} from 'components/ScreenHeader';
import {translate} from 'i18n';
import {useTheme} from 'theme';
import {useStyles} from './styles';
import type {LoadStatus} from './useBoardViewModel';

interface BoardPlaceholderProps {
  status: LoadStatus;
  onBack: () => void;
  onRetry: () => void;
}

/** Shown while there is no play to edit. */
export function BoardPlaceholder({
  status,
  onBack,
  onRetry,
}: BoardPlaceholderProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <>
      <ScreenHeader title={translate('board.title')} onBack={onBack} />
      {status === 'loading' ? (
        <ActivityIndicator
          aria-label={translate('board.loading')}
          size="large"
          color={colors.textSecondary}
          style={styles.fill}
        />
      ) : (
        <EmptyState
          icon="file-alert-outline"
          title={translate(`board.${status}.title`)}
          message={translate(`board.${status}.message`)}>
          {status === 'readFailed' ? (
            <Button label={translate('common.retry')} onPress={onRetry} />
          ) : (
            <Button label={translate('board.missing.back')} onPress={onBack} />
          )}
        </EmptyState>
      )}
    </>
  );
}
