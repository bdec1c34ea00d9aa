import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../store/hooks';
import {selectProfile} from '../store/profile';

/** Keeps the interface in the profile's language, which Settings or a sync can change. */
export function useProfileLanguage(): void {
  const {i18n} = useTranslation();
  const language = useAppSelector(state => selectProfile(state)?.language);
  useLayoutEffect(() => {
    if (language !== undefined && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
}
