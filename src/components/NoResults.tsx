import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

export function NoResults({onClear}: {onClear: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify-remove-outline"
      title={t('catalogue.noResults.title')}
      message={t('catalogue.noResults.message')}
      action={{label: t('common.clearFilters'), onPress: onClear}}
    />
  );
}
