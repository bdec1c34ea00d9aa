import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApsResult} from '../../api/types';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../containers/Screen';
import {useShowToast} from '../../context/ToastContext';
import {createMarkRows} from '../../domain/markRows';
import {deleteApsResult, saveApsResult, selectApsResults} from '../../store/apsResults';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {SavedResultCard} from './SavedResultCard';
import {useOpenCalculator} from './useOpenCalculator';
import {useReplaceDraft} from './useReplaceDraft';

export function ApsHistoryScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const replaceDraft = useReplaceDraft();
  const openCalculator = useOpenCalculator();
  const results = useAppSelector(selectApsResults);

  function reuseResult({subjects}: ApsResult): void {
    replaceDraft(createMarkRows(subjects), t('aps.history.reused'));
    openCalculator();
  }

  function deleteResult(result: ApsResult): void {
    dispatch(deleteApsResult(result.id));
    showToast(t('aps.history.deleted'), {
      label: t('common.undo'),
      onPress: () => dispatch(saveApsResult(result)),
    });
  }

  return (
    <Screen title={t('aps.history.title')}>
      <CardList
        data={results}
        keyExtractor={result => result.id}
        renderItem={({item, index}) => (
          <SavedResultCard
            result={item}
            isLatest={index === 0}
            onReuse={() => reuseResult(item)}
            onDelete={() => deleteResult(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            title={t('aps.history.emptyTitle')}
            message={t('aps.history.emptyMessage')}
            action={{label: t('aps.missingMarks.none.action'), onPress: openCalculator}}
          />
        }
      />
    </Screen>
  );
}
