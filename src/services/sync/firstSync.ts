import type {RowData} from '../../api/types';
import type {AppStore} from '../../store';
import {saveDefaultProfile, selectProfile} from '../../store/profile';
import {detachFromAccount} from '../../store/sync';

/**
 * Prepares the phone's rows for an account that has never held them. They only add to it:
 * no earlier deletion is sent, and the account's profile wins.
 */
export function prepareFirstSync(
  store: AppStore,
  onboardingProfile: RowData<'profile'> | null = null,
): void {
  store.dispatch(detachFromAccount());
  const profile = selectProfile(store.getState()) ?? onboardingProfile;
  if (profile !== null) {
    store.dispatch(saveDefaultProfile(profile));
  }
}
