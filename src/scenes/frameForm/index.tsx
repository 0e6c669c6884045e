import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function FrameFormScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="FrameForm" />
    </Screen>
  );
}
