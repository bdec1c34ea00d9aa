import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {useAppSelector} from '../../store/hooks';
import {selectRejectedChanges, type RejectedChange} from '../../store/syncChanges';

const MAX_LISTED_COUNT = 5;

function getChangeName({kind, data}: RejectedChange, t: TFunction): string {
  return data !== null && 'title' in data ? data.title : t(`settings.rejected.kinds.${kind}`);
}

export function RejectedChangesNotice(): ReactNode {
  const {t} = useTranslation();
  const changes = useAppSelector(selectRejectedChanges);
  if (changes.length === 0) {
    return null;
  }
  const isOverQuota = changes.some(change => change.reason === 'quota_exceeded');
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t('settings.rejected.title', {count: changes.length})}
      message={t(isOverQuota ? 'settings.rejected.overQuota' : 'settings.rejected.invalid')}>
      {changes.slice(0, MAX_LISTED_COUNT).map(change => (
        <AppText key={change.kind + change.id} tone="warning" numberOfLines={2}>
          • {getChangeName(change, t)}
        </AppText>
      ))}
    </Notice>
  );
}
