import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function FrameScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Frame" />
    </Screen>
  );
}
