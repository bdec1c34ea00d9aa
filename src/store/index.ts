import {
  combineReducers,
  configureStore,
  createAction,
  type Reducer,
  type Store,
  Tuple,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {advisorReducer} from './advisor';
import {applicationsReducer} from './applications';
import {apsDraftReducer} from './apsDraft';
import {apsResultsReducer} from './apsResults';
import {assessmentRunsReducer} from './assessmentRuns';
import {compareReducer} from './compare';
import {onboardingDraftReducer} from './onboardingDraft';
import {profileReducer} from './profile';
import {reflectionsReducer} from './reflections';
import {remindersReducer} from './reminders';
import {savedItemsReducer} from './savedItems';
import {sessionReducer} from './session';
import {storageStatusReducer} from './storageStatus';
import {subjectChoiceReducer} from './subjectChoice';
import {syncReducer} from './sync';
import {syncStatusReducer} from './syncStatus';

// Each name is a storage key, and each state shape is part of the device storage format.
const persistedReducers = {
  advisor: advisorReducer,
  applications: applicationsReducer,
  apsDraft: apsDraftReducer,
  apsResults: apsResultsReducer,
  assessmentRuns: assessmentRunsReducer,
  compare: compareReducer,
  profile: profileReducer,
  reflections: reflectionsReducer,
  reminders: remindersReducer,
  savedItems: savedItemsReducer,
  session: sessionReducer,
  subjectChoice: subjectChoiceReducer,
  sync: syncReducer,
};

const combinedReducer = combineReducers({
  ...persistedReducers,
  onboardingDraft: onboardingDraftReducer,
  storageStatus: storageStatusReducer,
  syncStatus: syncStatusReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = Store<RootState>;
export type PersistedSliceName = keyof typeof persistedReducers;

export const PERSISTED_SLICE_NAMES = Object.keys(persistedReducers) as PersistedSliceName[];

/** Returns every slice to its initial state, without tombstones. */
export const clearUserData = createAction('clearUserData');

const rootReducer: Reducer<RootState, UnknownAction, Partial<RootState>> = (state, action) =>
  combinedReducer(clearUserData.match(action) ? undefined : state, action);

export function createAppStore(preloadedState: Partial<RootState> = {}): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Side effects live in services, and the development checks walk all state on each keystroke.
    middleware: () => new Tuple(),
  });
}
