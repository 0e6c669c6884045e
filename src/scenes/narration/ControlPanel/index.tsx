import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {useStyles} from '../styles';
import type {NarrationViewModel} from '../useNarrationViewModel';
import {CountdownControls, ReadyControls} from './ReadyControls';
import {RecordingControls} from './RecordingControls';
import {ReviewControls} from './ReviewControls';

function renderControls(viewModel: NarrationViewModel): ReactElement {
  const {recorderState, reviewedTake} = viewModel;
  if (reviewedTake) {
    return <ReviewControls viewModel={viewModel} take={reviewedTake} />;
  }
  switch (recorderState.status) {
    case 'countdown':
      return <CountdownControls onCancel={viewModel.stopRecording} />;
    case 'recording':
      return <RecordingControls viewModel={viewModel} />;
    default:
      return <ReadyControls viewModel={viewModel} />;
  }
}

export function ControlPanel({
  viewModel,
}: {
  viewModel: NarrationViewModel;
}): ReactElement {
  const styles = useStyles();
  return <Card style={styles.panel}>{renderControls(viewModel)}</Card>;
}
