// Builds the user's stored data by dispatching the app's own actions.
import type {UnknownAction} from '@reduxjs/toolkit';

import type {RowData} from '../../src/api/types';
import {calculateAps, getAchievementLevel} from '../../src/domain/aps';
import type {Mark} from '../../src/domain/subjects';
import type {KeyValueStorage} from '../../src/platform/types';
import {saveUserData} from '../../src/services/storage/userDataStorage';
import {createAppStore} from '../../src/store';
import {saveApsResult} from '../../src/store/apsResults';
import {saveProfile} from '../../src/store/profile';
import {createRowId} from '../../src/store/rowSlice';

export interface UserData {
  /** A Grade 12 learner by default. Null is a fresh install. */
  profile?: Partial<RowData<'profile'>> | null;
  /** Saved as the latest APS result. */
  marks?: Mark[];
  actions?: UnknownAction[];
}

export async function storeUserData(
  storage: KeyValueStorage,
  {profile, marks, actions = []}: UserData,
) {
  if (profile === null) {
    return;
  }
  const store = createAppStore();
  store.dispatch(
    saveProfile({role: 'learner', grade: 12, childName: null, language: 'en', ...profile}),
  );
  if (marks) {
    store.dispatch(
      saveApsResult({
        id: createRowId(),
        subjects: marks.map(mark => ({...mark, level: getAchievementLevel(mark.percent)})),
        total: calculateAps(marks).total,
        createdAt: '2027-01-05T10:00:00.000Z',
      }),
    );
  }
  actions.forEach(action => store.dispatch(action));
  await saveUserData(storage, store.getState());
}
