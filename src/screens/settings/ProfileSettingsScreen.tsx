import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {ProfileFields} from '../../components/ProfileFields';
import {ScrollBody} from '../../components/ScrollBody';
import {DiscardChangesGuard} from '../../containers/DiscardChangesGuard';
import {Screen} from '../../containers/Screen';
import {parseProfile, type ProfileValues} from '../../domain/profile';
import type {RootScreenProps} from '../../navigation/types';
import type {RootState} from '../../store';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveProfile, selectLanguage, selectProfile} from '../../store/profile';

function selectProfileValues(state: RootState): ProfileValues {
  const {role = null, grade = null, childName = null} = selectProfile(state) ?? {};
  return {role, grade, childName};
}

export function ProfileSettingsScreen({navigation}: RootScreenProps<'ProfileSettings'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const storedValues = useAppSelector(selectProfileValues, shallowEqual);
  const [values, setValues] = useState(storedValues);
  const [formState, setFormState] = useState<'editing' | 'invalid' | 'saved'>('editing');
  const {profile, missingField} = parseProfile(values, language);

  useEffect(() => {
    if (formState === 'saved') {
      navigation.goBack();
    }
  }, [formState, navigation]);

  function handleSave(): void {
    if (profile) {
      dispatch(saveProfile(profile));
    }
    setFormState(profile ? 'saved' : 'invalid');
  }

  return (
    <Screen
      title={t('settings.profile')}
      footer={
        <>
          {formState === 'invalid' && missingField && (
            <FieldError message={t(`onboarding.missing.${missingField}`)} />
          )}
          <Button label={t('common.save')} onPress={handleSave} />
        </>
      }>
      <ScrollBody>
        <ProfileFields values={values} onChange={setValues} />
        <AppText tone="neutral">{t('settings.profileNote')}</AppText>
      </ScrollBody>
      <DiscardChangesGuard
        hasChanges={formState !== 'saved' && !shallowEqual(values, storedValues)}
      />
    </Screen>
  );
}
