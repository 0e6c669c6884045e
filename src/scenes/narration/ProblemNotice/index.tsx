import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';
import type {NarrationProblem} from '../useNarrationViewModel';

/** These leave a usable take, so they are not shown as errors. */
const INFORMATIONAL_PROBLEMS: NarrationProblem[] = [
  'stale',
  'leftApp',
  'reachedLimit',
];

export function ProblemNotice({
  problem,
}: {
  problem: NarrationProblem;
}): ReactElement {
  const {systemLinks} = useServices();
  const message = translate(`narration.problems.${problem}`);
  if (problem === 'microphoneDenied') {
    return (
      <>
        <Notice tone="danger" icon="microphone-off" message={message} />
        <Button
          variant="secondary"
          size="small"
          icon="cog-outline"
          label={translate('narration.openSettings')}
          onPress={() => void systemLinks.openSettings()}
        />
      </>
    );
  }
  const tone = INFORMATIONAL_PROBLEMS.includes(problem) ? 'info' : 'danger';
  return <Notice tone={tone} message={message} />;
}
