import {useStore} from 'react-redux';

import type {RowData} from '../../api/types';
import type {RootState} from '../../store';
import {saveApplication, selectApplication} from '../../store/applications';

/** The returned function reads the latest row, so an undo keeps the edits made since. */
export function useUpdateApplication(
  id: string,
): (changes: Partial<RowData<'application'>>) => void {
  const store = useStore<RootState>();
  return changes => {
    const application = selectApplication(store.getState(), id);
    if (application !== null) {
      store.dispatch(saveApplication({...application, ...changes}));
    }
  };
}
