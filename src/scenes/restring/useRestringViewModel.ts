import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {DayRange} from 'domain/bag/dayRanges';
import {FEELS, type FrameRecord} from 'domain/bag/schema';
import {useGuardedClose} from 'components/Dialog/useGuardedClose';
import {selectLastUsedUnit} from 'data/bag';
import {useAppSelector} from 'data/hooks';
import {useLedgerActions} from 'scenes/bag/useLedgerActions';
import {useToday} from 'scenes/bag/useToday';
import {
  createBlankJobInput,
  createJobInput,
  createJobRule,
} from './stringJobRules';
import {useDayRange} from './useDayRange';

function createRestringRule(range: DayRange, today: string) {
  return z.object({
    job: createJobRule(range, today),
    endFeel: z.enum(FEELS).nullable(),
  });
}

type RestringRule = ReturnType<typeof createRestringRule>;

interface RestringViewModel {
  form: UseFormReturn<z.input<RestringRule>, unknown, z.output<RestringRule>>;
  latestDay: string;
  hasOldStrings: boolean;
  save: () => void;
  close: () => void;
}

export function useRestringViewModel(
  {frame, stringings}: FrameRecord,
  onClose: () => void,
): RestringViewModel {
  const today = useToday();
  const lastUsedUnit = useAppSelector(selectLastUsedUnit);
  const {saveRestring} = useLedgerActions();
  const previous = stringings.at(-1);
  const range = useDayRange(frame.id);
  const strungOn = range.latest.day;

  const form = useForm({
    resolver: zodResolver(createRestringRule(range, today)),
    defaultValues: {
      job: previous
        ? createJobInput({...previous, strungOn})
        : createBlankJobInput(lastUsedUnit, strungOn),
      endFeel: null,
    },
  });
  const submit = form.handleSubmit(({job, endFeel}) => {
    onClose();
    saveRestring(frame.id, job, endFeel);
  });

  return {
    form,
    latestDay: range.latest.day,
    hasOldStrings: previous !== undefined,
    save: () => void submit(),
    close: useGuardedClose(form.formState.isDirty, onClose),
  };
}
