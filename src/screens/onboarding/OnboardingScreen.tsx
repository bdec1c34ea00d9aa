import {useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import type {Language} from '../../api/types';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {ProfileFields} from '../../components/ProfileFields';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {useSession} from '../../context/SessionContext';
import {parseProfile} from '../../domain/profile';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectOnboardingDraft, setOnboardingDraft} from '../../store/onboardingDraft';
import {saveDefaultProfile} from '../../store/profile';
import {BrandHeader} from './BrandHeader';
import {FirstSyncNotice} from './FirstSyncNotice';

export function OnboardingScreen({navigation}: RootScreenProps<'Onboarding'>): ReactNode {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const {user, clearLocalData} = useSession();
  const values = useAppSelector(selectOnboardingDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {profile, missingField} = parseProfile(values, i18n.language as Language);

  function handleContinue(): void {
    setIsSubmitted(true);
    if (profile) {
      dispatch(saveDefaultProfile(profile));
    }
  }

  // On a small phone the field that a role adds would appear below the fold.
  function revealAddedField(): void {
    if (values.role !== null) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      footer={
        <>
          {isSubmitted && missingField && (
            <FieldError message={t(`onboarding.missing.${missingField}`)} />
          )}
          <Button
            label={t(user ? 'onboarding.continueSignedIn' : 'onboarding.continue')}
            onPress={handleContinue}
          />
          {user ? (
            <Button
              variant="text"
              isCompact
              label={t('settings.signOut.action')}
              onPress={clearLocalData}
            />
          ) : (
            <Button
              variant="text"
              isCompact
              label={t('onboarding.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }>
      <ScrollBody ref={scrollViewRef} onContentSizeChange={revealAddedField}>
        <BrandHeader />
        {user && <FirstSyncNotice />}
        <ProfileFields values={values} onChange={draft => dispatch(setOnboardingDraft(draft))} />
      </ScrollBody>
    </Screen>
  );
}
