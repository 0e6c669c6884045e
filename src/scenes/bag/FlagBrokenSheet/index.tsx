import {useState, type ReactElement} from 'react';
import {findOpenStringing} from 'domain/bag/ledger';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {selectFrameRecords} from 'data/bag';
import {useAppStore} from 'data/hooks';
import {translate} from 'i18n';
import {useAppNavigation} from 'scenes/navigation/routes';
import {useLedgerActions} from '../useLedgerActions';
import {FrameOption} from './FrameOption';

/** Lists the frames that have strings in play; one tap flags one of them. */
export function FlagBrokenSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const {flagFrame} = useLedgerActions();
  // A snapshot, so that the flagged frame stays in the list while the sheet closes.
  const [records] = useState(() => selectFrameRecords(store.getState()));
  const options = records.flatMap(({frame, stringings}, frameIndex) => {
    const stringing = findOpenStringing(stringings);
    return stringing ? [{frame, stringing, frameIndex}] : [];
  });

  return (
    <Sheet title={translate('bag.flagBroken')} onClose={onClose}>
      {options.length > 0 ? (
        <Text color="textSecondary">{translate('bag.flagSheet.question')}</Text>
      ) : (
        <Notice
          message={translate(
            records.length > 0
              ? 'bag.flagSheet.noOpenStringings'
              : 'bag.flagSheet.noFrames',
          )}
        />
      )}
      {options.map(option => (
        <FrameOption
          key={option.frame.id}
          {...option}
          onPress={() => {
            onClose();
            flagFrame(option.frame);
          }}
        />
      ))}
      {records.length === 0 && (
        <Button
          icon="plus"
          label={translate('bag.addFrame')}
          onPress={() => {
            onClose();
            navigation.navigate('FrameForm');
          }}
        />
      )}
    </Sheet>
  );
}
