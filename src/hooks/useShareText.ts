import {useTranslation} from 'react-i18next';

import {usePlatformServices} from '../context/PlatformContext';
import {useShowToast} from '../context/ToastContext';

export function useShareText(): (message: string) => void {
  const {t} = useTranslation();
  const {shareSheet} = usePlatformServices();
  const showToast = useShowToast();
  // Android reports success even when the user cancels, so only a failure is shown.
  return message => shareSheet.shareText(message).catch(() => showToast(t('errors.share')));
}
