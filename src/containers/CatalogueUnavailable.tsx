import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../components/EmptyState';
import {Notice} from '../components/Notice';
import {SkeletonList} from '../components/SkeletonList';
import {useCatalogueStatus} from '../context/CatalogueContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {refreshCatalogue} from '../services/catalogue/catalogueQueries';

/** Stands where catalogue content would be while `useCatalogue` returns null, and says why. */
export function CatalogueUnavailable(): ReactNode {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const {isReadingCache, isFetching, errorCode} = useCatalogueStatus();

  if (isReadingCache) {
    return <SkeletonList />;
  }
  if (!isOnline) {
    // The download starts by itself when the connection returns.
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('catalogue.status.offlineTitle')}
        message={t('catalogue.status.offlineMessage')}
      />
    );
  }
  if (errorCode !== null && !isFetching) {
    return (
      <EmptyState
        icon="cloud-alert"
        title={t('catalogue.status.failedTitle')}
        message={t(`errors.api.${errorCode}`)}
        action={{label: t('common.retry'), onPress: () => refreshCatalogue(queryClient)}}
      />
    );
  }
  return (
    <>
      <Notice
        tone="info"
        icon="cloud-download-outline"
        message={t('catalogue.status.downloading')}
      />
      <SkeletonList />
    </>
  );
}
