import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import type {Ledger} from 'domain/bag/ledger';
import type {Correction} from 'domain/bag/ledgerEdits';
import type {Stringing} from 'domain/bag/schema';
import {useGuardedClose} from 'components/Dialog/useGuardedClose';
import {useLedgerActions} from 'scenes/bag/useLedgerActions';
import {useToday} from 'scenes/bag/useToday';
import {createJobInput} from '../stringJobRules';
import {useDayRange} from '../useDayRange';
import {createCorrectionRule, type CorrectionInput} from './correctionRule';

interface CorrectionViewModel {
  form: UseFormReturn<CorrectionInput, unknown, Correction>;
  latestDay: string;
  isBroken: boolean;
  /** Whether the strings were replaced, if they did not break. Otherwise they are in play. */
  isReplaced: boolean;
  save: () => void;
  deleteEntry: () => void;
  close: () => void;
}

export function useCorrectionViewModel(
  ledger: Ledger,
  stringing: Stringing,
  onClose: () => void,
): CorrectionViewModel {
  const today = useToday();
  const {correctEntry, deleteEntry} = useLedgerActions();
  const range = useDayRange(stringing.frameId, stringing.id);

  const form = useForm<CorrectionInput, unknown, Correction>({
    resolver: zodResolver(createCorrectionRule(range, today)),
    defaultValues: {
      job: createJobInput(stringing),
      ending: stringing.endReason === 'broken' ? 'broken' : 'intact',
      brokenOn: stringing.endedOn ?? range.latest.day,
      endFeel: stringing.endFeel,
    },
  });
  const ending = useWatch({control: form.control, name: 'ending'});
  const submit = form.handleSubmit(correction => {
    onClose();
    correctEntry(stringing, correction);
  });

  return {
    form,
    latestDay: range.latest.day,
    isBroken: ending === 'broken',
    isReplaced:
      stringing !== ledger.at(-1) || stringing.endReason === 'restrung',
    save: () => void submit(),
    deleteEntry: () => {
      onClose();
      deleteEntry(stringing);
    },
    close: useGuardedClose(form.formState.isDirty, onClose),
  };
}
