import type {ReactElement} from 'react';
import {Sheet} from 'components/Sheet';
import {SportPicker} from 'components/SportPicker';
import {Text} from 'components/Text';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {settingsChanged} from 'data/settings/settingsSlice';
import {translate} from 'i18n';

export function DefaultSportSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const sport = useAppSelector(state => state.settings.defaultSport);
  return (
    <Sheet title={translate('settings.defaultSport.label')} onClose={onClose}>
      <SportPicker
        value={sport}
        onChange={defaultSport => {
          dispatch(settingsChanged({defaultSport}));
          onClose();
        }}
      />
      <Text variant="caption" color="textSecondary">
        {translate('settings.defaultSport.description')}
      </Text>
    </Sheet>
  );
}
