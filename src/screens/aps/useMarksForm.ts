import {yupResolver} from '@hookform/resolvers/yup';
import {useCallback, useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {shallowEqual} from 'react-redux';

import {selectCalculatorRows, setApsDraft} from '../../store/apsDraft';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {marksSchema, type MarksFormValues} from './marksSchema';

interface MarksForm {
  form: UseFormReturn<MarksFormValues>;
  /** Copies the form's values to the store. Call it after each edit. */
  storeDraft: () => void;
}

/** The calculator's form, kept equal to the rows in the store. */
export function useMarksForm(): MarksForm {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectCalculatorRows);
  const form = useForm<MarksFormValues>({
    defaultValues: {rows},
    resolver: yupResolver(marksSchema),
    mode: 'onChange',
    // The keyboard would cover the dialog that offers to save without the empty marks.
    shouldFocusError: false,
  });
  const {getValues, reset, trigger} = form;

  // A restored draft can hold errors.
  useEffect(() => {
    trigger();
  }, [trigger]);

  // The rows also change through sync, "Clear all" and the saved results screen.
  useEffect(() => {
    const formRows = getValues('rows');
    if (!rows.every((row, index) => shallowEqual(row, formRows[index]))) {
      reset({rows});
      trigger();
    }
  }, [rows, getValues, reset, trigger]);

  const storeDraft = useCallback(() => {
    // The store freezes its state, and the form mutates its own rows.
    dispatch(setApsDraft(getValues('rows').map(row => ({...row}))));
  }, [dispatch, getValues]);

  return {form, storeDraft};
}
