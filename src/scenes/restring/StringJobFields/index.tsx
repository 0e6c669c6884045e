import {useState, type ReactElement} from 'react';
import {translate} from 'i18n';
import {DayField} from '../DayField';
import {StringRow, type StringDirection} from './StringRow';

const DIRECTIONS: StringDirection[] = ['mains', 'crosses'];

/** Edits the `job` of the enclosing form. Its rows take their spacing from the parent's gap. */
export function StringJobFields({
  latestDay,
}: {
  latestDay: string;
}): ReactElement {
  // Suggestions stay after a blur, so that the form does not move under the finger that caused it.
  const [lastFocused, setLastFocused] = useState<StringDirection | null>(null);
  return (
    <>
      {DIRECTIONS.map(direction => (
        <StringRow
          key={direction}
          direction={direction}
          hasSuggestions={direction === lastFocused}
          onNameFocus={() => setLastFocused(direction)}
          onSuggestionChosen={() => setLastFocused(null)}
        />
      ))}
      <DayField
        name="job.strungOn"
        label={translate('bag.job.strungOn')}
        latestDay={latestDay}
      />
    </>
  );
}
