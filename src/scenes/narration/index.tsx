import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function NarrationScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Narration" />
    </Screen>
  );
}
