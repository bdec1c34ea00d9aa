import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../context/CatalogueContext';
import {useShowToast} from '../context/ToastContext';
import {useToday} from '../context/TodayContext';
import {formatTrackerExport} from '../i18n/trackerExport';
import {selectApplications} from '../store/applications';
import {useAppSelector} from '../store/hooks';
import {selectProfile} from '../store/profile';
import {useShareText} from './useShareText';

/** Returns a function that shares the tracker as text, or reports that it is empty. */
export function useExportTracker(): () => void {
  const {t} = useTranslation();
  const shareText = useShareText();
  const showToast = useShowToast();
  const catalogue = useCatalogue();
  const {sastDate: today} = useToday();
  const applications = useAppSelector(selectApplications);
  const childName = useAppSelector(state => selectProfile(state)?.childName ?? null);
  return () =>
    applications.length === 0
      ? showToast(t('tracker.export.empty'))
      : shareText(formatTrackerExport({applications, catalogue, childName, today}, t));
}
