import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/client';
import {EmptyState} from '../../components/EmptyState';
import {SkeletonList} from '../../components/SkeletonList';

interface QueryFallbackProps {
  query: {error: Error | null; isPaused: boolean; isFetching: boolean; refetch: () => unknown};
  rowCount?: number;
}

/** The loading, offline or error state of a query. */
export function QueryFallback({query, rowCount}: QueryFallbackProps): ReactNode {
  const {t} = useTranslation();
  if (query.isPaused) {
    // A paused query resumes when the connection returns.
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('editor.loadFailed')}
        message={t('errors.api.no_connection')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="cloud-alert"
        title={t('editor.loadFailed')}
        message={t(`errors.api.${getErrorCode(query.error)}`)}
        action={{label: t('common.retry'), onPress: query.refetch}}
      />
    );
  }
  return <SkeletonList rowCount={rowCount} />;
}
