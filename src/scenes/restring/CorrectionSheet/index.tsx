import type {ReactElement} from 'react';
import {FormProvider, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {Ledger} from 'domain/bag/ledger';
import type {Stringing} from 'domain/bag/schema';
import {Button} from 'components/Button';
import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {DayField} from '../DayField';
import {FeelQuestion} from '../FeelQuestion';
import {StringJobFields} from '../StringJobFields';
import {UnitSwitch} from '../StringJobFields/UnitSwitch';
import type {CorrectionInput} from './correctionRule';
import {useCorrectionViewModel} from './useCorrectionViewModel';

function EndingSwitch({isReplaced}: {isReplaced: boolean}): ReactElement {
  const {field} = useController<CorrectionInput, 'ending'>({name: 'ending'});
  const intactLabel = translate(
    isReplaced ? 'bag.correction.restrung' : 'bag.correction.inPlay',
  );
  return (
    <SegmentedControl
      label={translate('bag.correction.ending')}
      options={[
        {value: 'intact', label: intactLabel},
        {value: 'broken', label: translate('bag.status.broken')},
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface CorrectionSheetProps {
  ledger: Ledger;
  /** An element of `ledger`. */
  stringing: Stringing;
  onClose: () => void;
}

export function CorrectionSheet({
  ledger,
  stringing,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const {form, latestDay, isBroken, isReplaced, save, deleteEntry, close} =
    useCorrectionViewModel(ledger, stringing, onClose);
  return (
    <FormProvider {...form}>
      <Sheet
        title={translate('bag.correction.title')}
        onClose={close}
        headerControl={<UnitSwitch />}
        footer={
          <View style={styles.actions}>
            <Button
              variant="dangerLink"
              label={translate('bag.correction.delete')}
              onPress={deleteEntry}
              style={styles.action}
            />
            <Button
              label={translate('bag.correction.save')}
              onPress={save}
              style={styles.action}
            />
          </View>
        }>
        <StringJobFields latestDay={latestDay} />
        <EndingSwitch isReplaced={isReplaced} />
        {isBroken && (
          <DayField
            name="brokenOn"
            label={translate('bag.correction.brokenOn')}
            latestDay={latestDay}
          />
        )}
        {(isBroken || isReplaced) && (
          <FeelQuestion question={translate('bag.correction.feelQuestion')} />
        )}
      </Sheet>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
});
