import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function RestoreScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Restore" />
    </Screen>
  );
}
