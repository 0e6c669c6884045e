import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppMark} from 'components/AppMark';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {createStylesHook, spacing} from 'theme';
import type {LaunchStatus} from './useLaunchViewModel';

interface LaunchSceneProps {
  status: LaunchStatus;
  onRetry: () => void;
}

/** Continues the native launch screen until storage has been read, or says why it was not. */
export function LaunchScene({status, onRetry}: LaunchSceneProps): ReactElement {
  const styles = useStyles();
  if (status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="database-alert-outline"
          title={translate('storage.loadFailedTitle')}
          message={translate('storage.loadFailedMessage')}>
          <Button label={translate('common.retry')} onPress={onRetry} />
        </EmptyState>
      </Screen>
    );
  }
  if (status === 'newerFormat') {
    return (
      <Screen>
        <EmptyState
          icon="update"
          title={translate('storage.newerFormatTitle')}
          message={translate('storage.newerFormatMessage')}
        />
      </Screen>
    );
  }
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={translate('storage.loading')}>
        <AppMark size={96} />
      </View>
      {status === 'slow' && (
        <Text role="status" color="textSecondary" style={styles.message}>
          {translate('storage.slowLoad')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
    message: {
      position: 'absolute',
      top: '62%',
      maxWidth: 290,
      marginHorizontal: spacing.lg,
      textAlign: 'center',
    },
  }),
);
