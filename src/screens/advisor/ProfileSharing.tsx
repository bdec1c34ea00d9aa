import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconLabel} from '../../components/IconLabel';
import {Toggle} from '../../components/Toggle';
import {joinDetails} from '../../i18n/format';
import {selectSharedProfile, setUseProfileInAdvisor} from '../../store/advisor';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export function ProfileToggle(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectSharedProfile);
  return (
    <Toggle
      label={t('advisor.profile.toggle')}
      value={profile !== null}
      onChange={value => dispatch(setUseProfileInAdvisor(value))}
    />
  );
}

/** Lists what "use my profile" sends. Renders nothing while it is off. */
export function SharedProfileLabel(): ReactNode {
  const {t} = useTranslation();
  const profile = useAppSelector(selectSharedProfile);
  if (profile === null) {
    return null;
  }
  const {role, grade, aps, savedItems} = profile;
  const details = joinDetails(
    t(`common.roles.${role}`),
    grade !== null && t('common.grade', {grade}),
    aps && t('advisor.profile.aps', {total: aps.total}),
    savedItems.length > 0 && t('advisor.profile.savedItems', {count: savedItems.length}),
  );
  return (
    <IconLabel
      icon="account-check-outline"
      tone="primary"
      label={t('advisor.profile.sharing', {details})}
    />
  );
}
