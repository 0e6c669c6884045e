import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function PlaybookScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Playbook" />
    </Screen>
  );
}
