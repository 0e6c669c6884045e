import type {ReactElement} from 'react';
import {deletePath} from 'domain/play/edits';
import {findPiece, getShots} from 'domain/play/records';
import type {Move} from 'domain/play/types';
import {translate} from 'i18n';
import {Heading} from './controls';
import {InspectorFrame, type InspectorContext} from './InspectorFrame';
import {AddCueChip, DurationStepper} from './pathControls';

export function MoveInspector({
  context,
  move,
}: {
  context: InspectorContext;
  move: Move;
}): ReactElement {
  const {play, edit} = context;
  const title = translate('board.items.move', {
    label: findPiece(play, move.fromPieceId)?.label ?? '',
    number: move.order + 1,
  });
  const isFootwork = getShots(play).every(({order}) => order !== move.order);
  return (
    <InspectorFrame
      context={context}
      label={title}
      topRow={
        <Heading title={title} hint={translate('board.inspector.moveHint')} />
      }
      onDelete={() => edit(deletePath(play, move.id))}>
      {isFootwork && <DurationStepper context={context} path={move} />}
      <AddCueChip context={context} path={move} />
    </InspectorFrame>
  );
}
