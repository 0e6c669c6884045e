import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Icon} from 'components/Icon';
import {OptionCard} from 'components/OptionCard';
import {translate} from 'i18n';
import {useTheme} from 'theme';
import {FailureCard, PendingCard} from '../StatusCard';
import type {SharePlayViewModel} from '../useSharePlayViewModel';

export function LinkOption({
  viewModel: {link, isBusy, createLink},
}: {
  viewModel: SharePlayViewModel;
}): ReactElement {
  const {colors} = useTheme();
  const {state, isOnline} = link;
  if (state.status === 'creating') {
    return (
      <PendingCard
        symbol={<ActivityIndicator aria-hidden color={colors.onAccent} />}
        title={translate('share.link.progress')}
        onCancel={link.reset}
      />
    );
  }
  if (state.status === 'failed' && isOnline) {
    return (
      <FailureCard
        icon="link-variant-off"
        title={translate('share.link.failed')}
        message={translate('share.link.failedHint')}
        onRetry={createLink}
      />
    );
  }
  return (
    <OptionCard
      icon="link-variant"
      label={translate('share.link.label')}
      description={translate(
        isOnline ? 'share.link.description' : 'share.link.offline',
      )}
      trailing={isOnline ? undefined : <Icon name="wifi-off" />}
      disabled={isBusy || !isOnline}
      onPress={createLink}
    />
  );
}
