import {useNavigationState, type NavigationState} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import type {Credentials} from '../../api/auth';
import type {Language} from '../../api/types';
import {DiscardChangesGuard} from '../../containers/DiscardChangesGuard';
import {useSession} from '../../context/SessionContext';
import {useShowToast} from '../../context/ToastContext';
import {parseProfile} from '../../domain/profile';
import type {RootScreenProps} from '../../navigation/types';
import type {SignInOptions} from '../../services/session';
import type {RootState} from '../../store';
import {useAppSelector} from '../../store/hooks';
import {selectOnboardingDraft} from '../../store/onboardingDraft';
import {selectProfile} from '../../store/profile';
import {dismissSessionExpiry, selectDataOwnerId, selectExpiredUser} from '../../store/session';
import {CodeStep, type CodeTarget} from './CodeStep';
import {EmailStep, type EmailValues} from './EmailStep';
import {SharedPhoneDialog} from './SharedPhoneDialog';

function selectHasEditorForm({routes}: NavigationState): boolean {
  return routes.some(({state}) => state?.routes.some(({name}) => name === 'RecordForm'));
}

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>): ReactNode {
  const {t, i18n} = useTranslation();
  const store = useStore<RootState>();
  const showToast = useShowToast();
  const {user, signIn} = useSession();
  const dataOwnerId = useAppSelector(selectDataOwnerId);
  const expiredUser = useAppSelector(selectExpiredUser);
  const onboardingDraft = useAppSelector(selectOnboardingDraft);
  const [emailValues, setEmailValues] = useState<EmailValues>({
    emailText: expiredUser?.email ?? '',
    hasAgreed: false,
  });
  const [codeTarget, setCodeTarget] = useState<CodeTarget | null>(null);
  const [pendingCredentials, setPendingCredentials] = useState<Credentials | null>(null);
  const isSignedIn = user !== null;
  // An editor who leaves as a guest loses the console, with any form that is open under this screen.
  const wouldDiscardForm = useNavigationState(selectHasEditorForm) && !isSignedIn;

  useEffect(() => {
    return () => {
      store.dispatch(dismissSessionExpiry());
    };
  }, [store]);
  // An effect, because a sign-in that creates or clears the profile has removed this screen already.
  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  function returnToEmailStep(): void {
    setPendingCredentials(null);
    setCodeTarget(null);
  }

  async function completeSignIn(credentials: Credentials, options: SignInOptions): Promise<void> {
    setPendingCredentials(null);
    try {
      await signIn(credentials, options);
      // Without a profile Onboarding follows, and confirms the sign-in itself.
      if (selectProfile(store.getState()) !== null) {
        showToast(t('account.signedIn', {email: credentials.user.email}));
      }
    } catch {
      showToast(t('account.errors.tokenNotStored'));
      returnToEmailStep();
    }
  }

  function handleVerified(credentials: Credentials): void {
    if (dataOwnerId !== null && dataOwnerId !== credentials.user.id) {
      setPendingCredentials(credentials);
    } else {
      const {profile} = parseProfile(onboardingDraft, i18n.language as Language);
      completeSignIn(credentials, {onboardingProfile: profile});
    }
  }

  return (
    <>
      {codeTarget === null ? (
        <EmailStep values={emailValues} onChange={setEmailValues} onContinue={setCodeTarget} />
      ) : (
        <CodeStep {...codeTarget} onVerified={handleVerified} onChangeEmail={returnToEmailStep} />
      )}
      <DiscardChangesGuard hasChanges={wouldDiscardForm} />
      {pendingCredentials && (
        <SharedPhoneDialog
          onChoose={choice => completeSignIn(pendingCredentials, choice)}
          onCancel={returnToEmailStep}
        />
      )}
    </>
  );
}
