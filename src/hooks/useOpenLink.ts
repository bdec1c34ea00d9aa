import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useShowToast} from '../context/ToastContext';

const ALLOWED_SCHEME = /^(https?|mailto|tel):/i;

export function useOpenLink(): (url: string) => void {
  const {t} = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    url => {
      if (ALLOWED_SCHEME.test(url)) {
        Linking.openURL(url).catch(() => showToast(t('errors.link')));
      } else {
        showToast(t('errors.link'));
      }
    },
    [showToast, t],
  );
}
