import type {ReactElement} from 'react';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {useAppSelector} from 'data/hooks';
import {selectOpenPlay} from 'data/plays';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {ExportResult} from './ExportResult';
import {LinkResult} from './LinkResult';
import {ShareOptions} from './ShareOptions';
import {SpeedControl} from './SpeedControl';
import {TitleCardPreview} from './TitleCardPreview';
import type {ExportKind} from './useMediaExport';
import {useSharePlayViewModel} from './useSharePlayViewModel';

interface SharePlaySheetProps {
  /** The play must be open. */
  playId: string;
  /** Starts as soon as the sheet opens. */
  initialExport?: ExportKind;
  onClose: () => void;
}

function SheetContent({
  play,
  initialExport,
  onClose,
}: Omit<SharePlaySheetProps, 'playId'> & {play: Play}): ReactElement {
  const viewModel = useSharePlayViewModel(play, initialExport, onClose);
  const {content, exportState, link, isBusy, showOptions} = viewModel;
  if (exportState.status === 'finished') {
    return <ExportResult result={exportState} onBack={showOptions} />;
  }
  if (link.state.status === 'created') {
    return (
      <LinkResult content={content} url={link.state.url} onBack={showOptions} />
    );
  }
  return (
    <>
      <TitleCardPreview
        content={content}
        onEditName={isBusy ? undefined : viewModel.editShareName}
      />
      {viewModel.playDurationMs === 0 ? (
        <Notice message={translate('share.stillPlay')} />
      ) : (
        <SpeedControl
          playDurationMs={viewModel.playDurationMs}
          speed={viewModel.speed}
          disabled={isBusy}
          onChange={viewModel.setSpeed}
        />
      )}
      <ShareOptions
        viewModel={viewModel}
        isNarrationFirst={initialExport === 'narration'}
      />
    </>
  );
}

/** Closing the sheet cancels a running export. */
export function SharePlaySheet({
  playId,
  ...props
}: SharePlaySheetProps): ReactElement {
  const play = useAppSelector(state => selectOpenPlay(state, playId));
  return (
    <Sheet title={translate('share.title')} onClose={props.onClose}>
      {play && <SheetContent play={play} {...props} />}
    </Sheet>
  );
}
