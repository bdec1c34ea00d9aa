import {useTranslation} from 'react-i18next';

import {useShowToast} from '../../context/ToastContext';
import type {MarkRow} from '../../domain/markRows';
import {selectApsDraft, setApsDraft} from '../../store/apsDraft';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** Returns a function that overwrites the calculator's rows and shows `message` with an undo. */
export function useReplaceDraft(): (rows: MarkRow[], message: string) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const draft = useAppSelector(selectApsDraft);
  return (rows, message) => {
    dispatch(setApsDraft(rows));
    showToast(message, {label: t('common.undo'), onPress: () => dispatch(setApsDraft(draft))});
  };
}
