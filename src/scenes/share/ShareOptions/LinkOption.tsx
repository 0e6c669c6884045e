import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {OptionCard} from 'components/OptionCard';
import {translate} from 'i18n';
import {useTheme} from 'theme';
import {FailureCard, PendingCard, UnavailableCard} from '../StatusCard';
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
  if (!isOnline) {
    return (
      <UnavailableCard
        icon="wifi-off"
        title={translate('share.link.label')}
        message={translate('share.link.offline')}
      />
    );
  }
  if (state.status === 'failed') {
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
      description={translate('share.link.description')}
      disabled={isBusy}
      onPress={createLink}
    />
  );
}
