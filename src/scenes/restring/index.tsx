import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import type {FrameRecord} from 'domain/bag/schema';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {FeelQuestion} from './FeelQuestion';
import {StringJobFields} from './StringJobFields';
import {UnitSwitch} from './StringJobFields/UnitSwitch';
import {useRestringViewModel} from './useRestringViewModel';

interface RestringSheetProps {
  record: FrameRecord;
  onClose: () => void;
}

export function RestringSheet({
  record,
  onClose,
}: RestringSheetProps): ReactElement {
  const {form, latestDay, hasOldStrings, save, close} = useRestringViewModel(
    record,
    onClose,
  );
  return (
    <FormProvider {...form}>
      <Sheet
        title={translate('bag.logRestring')}
        onClose={close}
        headerControl={<UnitSwitch />}
        footer={
          <Button label={translate('bag.restring.save')} onPress={save} />
        }>
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {record.frame.name}
        </Text>
        <StringJobFields latestDay={latestDay} />
        {hasOldStrings && (
          <FeelQuestion question={translate('bag.restring.feelQuestion')} />
        )}
      </Sheet>
    </FormProvider>
  );
}
