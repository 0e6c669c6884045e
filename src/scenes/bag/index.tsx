import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function BagScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Bag" />
    </Screen>
  );
}
