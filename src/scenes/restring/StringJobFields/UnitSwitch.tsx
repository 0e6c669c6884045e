import {useRef, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {isInRange, TENSION_RANGES} from 'domain/bag/limits';
import {parseDecimal} from 'domain/bag/parseDecimal';
import {TENSION_UNITS, type TensionUnit} from 'domain/bag/schema';
import {convertTension} from 'domain/bag/tension';
import {SegmentedControl} from 'components/SegmentedControl';
import {translate} from 'i18n';
import type {StringJobForm} from '../stringJobRules';

const UNIT_OPTIONS = TENSION_UNITS.map(unit => ({value: unit, label: unit}));
const TENSION_FIELDS = ['job.mainsTension', 'job.crossesTension'] as const;

interface Conversion {
  sourceText: string;
  convertedText: string;
}

/** Leaves a number that is no tension in `sourceUnit`: 53 typed under kg was meant as lb. */
function convertText(
  text: string,
  sourceUnit: TensionUnit,
  targetUnit: TensionUnit,
): string {
  const tension = parseDecimal(text);
  return isInRange(tension, TENSION_RANGES[sourceUnit])
    ? String(convertTension(tension, sourceUnit, targetUnit))
    : text;
}

/** Sets the unit of the enclosing form's `job`, and converts both tensions. */
export function UnitSwitch(): ReactElement {
  const {getValues, setValue, formState} = useFormContext<StringJobForm>();
  const unit = useWatch<StringJobForm, 'job.unit'>({name: 'job.unit'});
  // Conversion rounds, so switching back restores the text: 53 lb must not return as 52.9.
  const lastConversions = useRef(new Map<string, Conversion>());
  const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};

  const changeUnit = (targetUnit: TensionUnit): void => {
    if (targetUnit === unit) {
      return;
    }
    setValue('job.unit', targetUnit, {shouldDirty: true});
    for (const name of TENSION_FIELDS) {
      const sourceText = getValues(name);
      const last = lastConversions.current.get(name);
      const convertedText =
        last?.convertedText === sourceText
          ? last.sourceText
          : convertText(sourceText, unit, targetUnit);
      lastConversions.current.set(name, {sourceText, convertedText});
      setValue(name, convertedText, options);
    }
  };

  return (
    <SegmentedControl
      label={translate('bag.job.unit')}
      options={UNIT_OPTIONS}
      value={unit}
      onChange={changeUnit}
    />
  );
}
