import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import {CourtIllustration} from './CourtIllustration';

interface EmptyPlaybookProps {
  onNewPlay: () => void;
  onShowPatterns: () => void;
}

export function EmptyPlaybook({
  onNewPlay,
  onShowPatterns,
}: EmptyPlaybookProps): ReactElement {
  return (
    <EmptyState
      illustration={<CourtIllustration />}
      title={translate('playbook.empty.title')}
      message={translate('playbook.empty.message')}>
      <Button
        icon="plus"
        label={translate('playbook.newPlay')}
        onPress={onNewPlay}
      />
      <Button
        variant="secondary"
        label={translate('playbook.empty.startFromPattern')}
        onPress={onShowPatterns}
      />
    </EmptyState>
  );
}
