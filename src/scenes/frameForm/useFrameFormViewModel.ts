import {zodResolver} from '@hookform/resolvers/zod';
import {usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useConfirmDiscard} from 'components/Dialog/useConfirm';
import {
  addFrame,
  selectFrameRecord,
  selectLastUsedUnit,
  updateFrame,
} from 'data/bag';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useToday} from 'scenes/bag/useToday';
import {useAppNavigation} from 'scenes/navigation/routes';
import {createBlankJobInput} from 'scenes/restring/stringJobRules';
import {
  createDetailsInput,
  createFrameRule,
  type FrameInput,
  type FrameOutput,
} from './frameRule';

interface FrameFormViewModel {
  form: UseFormReturn<FrameInput, unknown, FrameOutput>;
  isNew: boolean;
  isSaved: boolean;
  today: string;
  save: () => void;
  goBack: () => void;
}

/** Without `frameId`, the form adds a frame. */
export function useFrameFormViewModel(
  frameId: string | undefined,
): FrameFormViewModel {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const today = useToday();
  const lastUsedUnit = useAppSelector(selectLastUsedUnit);
  const frame = useAppSelector(state =>
    frameId ? selectFrameRecord(state, frameId)?.frame : undefined,
  );

  const form = useForm<FrameInput, unknown, FrameOutput>({
    resolver: zodResolver(createFrameRule(today)),
    defaultValues: {
      details: createDetailsInput(frame),
      job: createBlankJobInput(lastUsedUnit, today),
    },
  });
  const {isDirty, isSubmitSuccessful: isSaved} = form.formState;
  const submit = form.handleSubmit(({details, job}) => {
    dispatch(frame ? updateFrame(frame.id, details) : addFrame(details, job));
  });

  usePreventRemove(isDirty && !isSaved, ({data}) => {
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {
    form,
    isNew: frame === undefined,
    isSaved,
    today,
    save: () => void submit(),
    goBack: () => navigation.goBack(),
  };
}
