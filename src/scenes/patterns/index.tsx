import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';

export function PatternsScene(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Patterns" />
    </Screen>
  );
}
