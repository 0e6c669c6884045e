import type {ReactElement} from 'react';
import {deletePiece, removePendingFeed} from 'domain/play/edits';
import {findPath, findPiece} from 'domain/play/records';
import {translate} from 'i18n';
import type {BoardEditorViewModel} from '../BoardEditor/useBoardEditorViewModel';
import {Heading} from './controls';
import {CueInspector} from './CueInspector';
import {InspectorFrame, type InspectorContext} from './InspectorFrame';
import {MoveInspector} from './MoveInspector';
import {PlayerInspector} from './PlayerInspector';
import {ShotInspector} from './ShotInspector';

/** The width of a shot's bottom row when its chips show words. */
const MIN_WORDED_WIDTH_DP = 356;

interface InspectorProps {
  viewModel: BoardEditorViewModel;
  /** The selected piece or path, or `PENDING_FEED_ID`. */
  id: string;
  width: number;
}

/** Takes the playback bar's place while something is selected, so it never covers the court. */
export function Inspector({
  viewModel: {play, playback, runCommand, textEntry},
  id,
  width,
}: InspectorProps): ReactElement {
  const context: InspectorContext = {
    play,
    pausedMoment: playback.pausedMoment,
    isNarrow: width < MIN_WORDED_WIDTH_DP,
    edit: edited => runCommand({type: 'edit', play: edited, kind: 'other'}),
    runCommand,
    openEntry: textEntry.openEntry,
  };
  const item = findPath(play, id) ?? findPiece(play, id);
  switch (item?.kind) {
    case 'shot':
      return <ShotInspector context={context} shot={item} />;
    case 'move':
      return <MoveInspector context={context} move={item} />;
    case 'player':
      return <PlayerInspector context={context} player={item} />;
    case 'cue':
      return <CueInspector context={context} cue={item} />;
  }
  const title = translate(
    item ? `board.tools.${item.kind}` : 'board.items.feed',
  );
  return (
    <InspectorFrame
      context={context}
      label={title}
      topRow={
        <Heading title={title} hint={translate('board.inspector.pieceHint')} />
      }
      onDelete={() =>
        context.edit(item ? deletePiece(play, id) : removePendingFeed(play))
      }
    />
  );
}
