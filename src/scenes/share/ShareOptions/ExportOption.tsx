import type {ComponentProps, ReactElement} from 'react';
import {Icon, type IconName} from 'components/Icon';
import {OptionCard} from 'components/OptionCard';
import {ProgressBar} from 'components/ProgressBar';
import {translate} from 'i18n';
import {FailureCard, PendingCard} from '../StatusCard';
import type {ExportKind} from '../useMediaExport';
import type {SharePlayViewModel} from '../useSharePlayViewModel';

const ICONS: Record<ExportKind, IconName> = {
  gif: 'file-gif-box',
  video: 'movie-open-outline',
  narration: 'microphone-outline',
};

interface ExportOptionProps extends Partial<ComponentProps<typeof OptionCard>> {
  kind: ExportKind;
  viewModel: SharePlayViewModel;
}

/** Other props override those of the idle option. */
export function ExportOption({
  kind,
  viewModel,
  ...optionProps
}: ExportOptionProps): ReactElement {
  const {exportState, isBusy, selectExport, cancelExport} = viewModel;
  if (exportState.kind === kind && exportState.status === 'running') {
    const message = translate(`share.${kind}.progress`);
    const percent = Math.round(exportState.fraction * 100);
    return (
      <PendingCard
        symbol={<Icon name={ICONS[kind]} color="onAccent" />}
        title={translate('share.progress', {message, percent})}
        onCancel={cancelExport}>
        <ProgressBar label={message} fraction={exportState.fraction} />
      </PendingCard>
    );
  }
  if (exportState.kind === kind && exportState.status === 'failed') {
    return (
      <FailureCard
        icon="alert-circle-outline"
        title={translate(`share.${kind}.failed`)}
        message={translate(`share.failure.${exportState.failure}`)}
        onRetry={() => selectExport(kind)}
      />
    );
  }
  return (
    <OptionCard
      icon={ICONS[kind]}
      label={translate(`share.${kind}.label`)}
      description={translate(`share.${kind}.description`)}
      disabled={isBusy}
      onPress={() => selectExport(kind)}
      {...optionProps}
    />
  );
}
