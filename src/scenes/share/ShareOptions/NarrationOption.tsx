import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Tag} from 'components/Tag';
import {translate} from 'i18n';
import type {SharePlayViewModel} from '../useSharePlayViewModel';
import {ExportOption} from './ExportOption';

export function NarrationOption({
  viewModel,
}: {
  viewModel: SharePlayViewModel;
}): ReactElement {
  const {narrationStatus, isBusy, openRecorder} = viewModel;
  const optionProps = {kind: 'narration', viewModel} as const;
  if (narrationStatus === 'locked') {
    return (
      <ExportOption
        {...optionProps}
        aria-label={translate('share.narration.lockedLabel')}
        trailing={
          <Tag tone="strong" icon="lock" label={translate('common.pro')} />
        }
      />
    );
  }
  if (narrationStatus === 'missing') {
    return <ExportOption {...optionProps} />;
  }
  return (
    <>
      <ExportOption
        {...optionProps}
        description={translate(`share.narration.${narrationStatus}`)}
      />
      <Button
        variant="link"
        size="small"
        icon="microphone"
        label={translate(
          narrationStatus === 'stale'
            ? 'narration.reRecord'
            : 'share.narration.review',
        )}
        disabled={isBusy}
        onPress={openRecorder}
      />
    </>
  );
}
