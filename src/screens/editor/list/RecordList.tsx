import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getErrorCode} from '../../../api/client';
import type {RecordQuery, RecordSummary} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {AppText} from '../../../components/AppText';
import {EmptyState} from '../../../components/EmptyState';
import {FLOATING_BUTTON_CLEARANCE} from '../../../components/FloatingButton';
import {useShowToast} from '../../../context/ToastContext';
import {joinDetails} from '../../../i18n/format';
import {layout} from '../../../theme';
import type {EditorNavigation} from '../navigationTypes';
import {PagedList} from '../PagedList';
import {useRecordPages} from '../queries';
import {StatusDialog} from '../StatusDialog';
import {RecordMenu} from './RecordMenu';
import {RecordRow} from './RecordRow';

interface RecordListProps {
  kind: RecordKind;
  filters: RecordQuery;
  header?: ReactNode;
  /** Shown beside the record count. */
  filterControl?: ReactNode;
  /** By default it says that no dates need review. */
  emptyState?: ReactElement;
}

export function RecordList({
  kind,
  filters,
  header,
  filterControl,
  emptyState,
}: RecordListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<EditorNavigation>();
  const showToast = useShowToast();
  const query = useRecordPages(kind, filters);
  const [menuRecord, setMenuRecord] = useState<RecordSummary | null>(null);
  const [dialogRecord, setDialogRecord] = useState<RecordSummary | null>(null);
  const openForm = useCallback(
    ({id}: RecordSummary) => navigation.push('RecordForm', {kind, id}),
    [navigation, kind],
  );
  const openMenu = useCallback(
    // Many institutions offer a course of the same name.
    (record: RecordSummary) =>
      setMenuRecord({
        ...record,
        title: joinDetails(record.title, kind === 'course' && record.subtitle),
      }),
    [kind],
  );
  const count = query.data?.pages[0]?.total ?? 0;

  return (
    <>
      <PagedList
        // Other filters start at the first row.
        key={JSON.stringify([kind, filters])}
        query={query}
        renderItem={({item}) => <RecordRow record={item} onOpen={openForm} onOpenMenu={openMenu} />}
        ListHeaderComponent={
          <View style={layout.tightStack}>
            {header}
            <View style={layout.spreadRow}>
              <AppText
                aria-live="polite"
                variant="captionStrong"
                tone="neutral"
                style={layout.shrink}>
                {count > 0 && t('editor.recordCount', {count})}
              </AppText>
              {filterControl}
            </View>
          </View>
        }
        ListEmptyComponent={
          emptyState ?? (
            <EmptyState
              icon="calendar-check"
              title={t('editor.review.emptyTitle')}
              message={t('editor.review.emptyMessage')}
            />
          )
        }
        contentContainerStyle={styles.content}
      />
      {menuRecord && (
        <RecordMenu
          record={menuRecord}
          onEdit={() => openForm(menuRecord)}
          onChangeStatus={() => setDialogRecord(menuRecord)}
          onOpenChangeLog={() => navigation.push('ChangeLog', {recordId: menuRecord.id})}
          onClose={() => setMenuRecord(null)}
        />
      )}
      {dialogRecord && (
        <StatusDialog
          kind={kind}
          record={dialogRecord}
          onError={error => showToast(t(`errors.api.${getErrorCode(error)}`))}
          onClose={() => setDialogRecord(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
