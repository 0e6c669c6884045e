import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function BoardScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Board" />
    </Screen>
  );
}
