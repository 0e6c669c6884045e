import type {ReactElement} from 'react';
import type {Stringing} from 'domain/bag/schema';
import {Tag} from 'components/Tag';
import {formatStatus} from '../labels';

interface StatusTagProps {
  /** The frame's latest stringing. */
  latest: Stringing;
  today: string;
  /** A broken frame always has the danger tone. */
  tone?: 'neutral' | 'onDark';
}

export function StatusTag({latest, today, tone}: StatusTagProps): ReactElement {
  return (
    <Tag
      label={formatStatus(latest, today)}
      tone={latest.endReason === 'broken' ? 'danger' : tone}
    />
  );
}
