import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordStatus} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {ChipRow} from '../../../components/ChipRow';
import {EmptyState} from '../../../components/EmptyState';
import {FilterChip} from '../../../components/FilterChip';
import {FloatingButton} from '../../../components/FloatingButton';
import {IconButton} from '../../../components/IconButton';
import {NoResults} from '../../../components/NoResults';
import {Notice} from '../../../components/Notice';
import {SearchField} from '../../../components/SearchField';
import {Screen} from '../../../containers/Screen';
import {KindChips} from '../KindChips';
import type {EditorScreenProps} from '../navigationTypes';
import {useNeedsReviewCounts} from '../queries';
import {useDebouncedValue} from '../useDebouncedValue';
import {RecordList} from './RecordList';
import {SpreadsheetsButton} from './SpreadsheetsButton';

const STATUSES: RecordStatus[] = ['draft', 'published', 'retired'];

export function RecordsScreen({navigation}: EditorScreenProps<'Records'>): ReactNode {
  const {t} = useTranslation();
  const [kind, setKind] = useState<RecordKind>('course');
  const [status, setStatus] = useState<RecordStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const isFiltered = search !== '' || status !== null;
  const {data: counts} = useNeedsReviewCounts();
  const reviewCount = counts ? counts.institution + counts.course + counts.bursary : 0;

  function clearFilters(): void {
    setSearchText('');
    setStatus(null);
  }

  return (
    <Screen
      title={t('settings.editorConsole')}
      headerActions={
        <>
          <SpreadsheetsButton kind={kind} />
          <IconButton
            icon="history"
            label={t('editor.changeLog.title')}
            onPress={() => navigation.navigate('ChangeLog')}
          />
        </>
      }
      headerControls={
        <>
          <SearchField
            placeholder={t('editor.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            <KindChips value={kind} onChange={setKind} />
          </ChipRow>
        </>
      }>
      <RecordList
        kind={kind}
        filters={{search, status}}
        header={
          reviewCount > 0 &&
          !isFiltered && (
            <Notice
              tone="warning"
              icon="calendar-alert"
              message={t('editor.review.notice', {count: reviewCount})}
              action={{
                label: t('editor.review.action'),
                onPress: () => navigation.navigate('NeedsReview'),
              }}
            />
          )
        }
        filterControl={
          <FilterChip
            label={t('editor.fields.status')}
            options={STATUSES.map(value => ({value, label: t(`editor.statuses.${value}`)}))}
            value={status}
            onChange={setStatus}
          />
        }
        emptyState={
          isFiltered ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState title={t('editor.empty.title')} message={t('editor.empty.message')} />
          )
        }
      />
      <FloatingButton
        label={t(`editor.create.${kind}`)}
        onPress={() => navigation.navigate('RecordForm', {kind})}
      />
    </Screen>
  );
}
