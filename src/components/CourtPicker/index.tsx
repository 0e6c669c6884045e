import type {ReactElement} from 'react';
import {SegmentedControl} from 'components/SegmentedControl';
import {SportPicker} from 'components/SportPicker';
import {PLAY_FORMATS, type Play} from 'domain/play/types';
import {translate} from 'i18n';

export type CourtChoice = Pick<Play, 'sport' | 'format'>;

interface CourtPickerProps {
  value: CourtChoice;
  onChange: (value: CourtChoice) => void;
}

/** Chooses a sport and a format. Padel selects doubles and disables singles. */
export function CourtPicker({value, onChange}: CourtPickerProps): ReactElement {
  const formatOptions = PLAY_FORMATS.map(format => ({
    value: format,
    label: translate(`common.format.${format}`),
    disabled: format === 'singles' && value.sport === 'padel',
  }));
  return (
    <>
      <SportPicker
        value={value.sport}
        onChange={sport =>
          onChange({
            sport,
            format: sport === 'padel' ? 'doubles' : value.format,
          })
        }
      />
      <SegmentedControl
        label={translate('playbook.start.format')}
        options={formatOptions}
        value={value.format}
        onChange={format => onChange({...value, format})}
      />
    </>
  );
}
