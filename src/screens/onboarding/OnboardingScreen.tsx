import {useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import type {Language} from '../../api/types';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {ProfileFields} from '../../components/ProfileFields';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import {parseProfile, type ProfileValues} from '../../domain/profile';
import {useAppDispatch} from '../../store/hooks';
import {saveProfile} from '../../store/profile';
import {BrandHeader} from './BrandHeader';

export function OnboardingScreen(): ReactNode {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [values, setValues] = useState<ProfileValues>({role: null, grade: null, childName: null});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {profile, missingField} = parseProfile(values, i18n.language as Language);

  function handleContinue(): void {
    setIsSubmitted(true);
    if (profile) {
      dispatch(saveProfile(profile));
    }
  }

  // On a small phone the field that a role adds would appear below the fold.
  function revealAddedField(): void {
    if (values.role !== null) {
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      footer={
        <>
          {isSubmitted && missingField && (
            <FieldError message={t(`onboarding.missing.${missingField}`)} />
          )}
          <Button label={t('onboarding.continue')} onPress={handleContinue} />
        </>
      }>
      <ScrollBody ref={scrollView} onContentSizeChange={revealAddedField}>
        <BrandHeader />
        <ProfileFields values={values} onChange={setValues} />
      </ScrollBody>
    </Screen>
  );
}
