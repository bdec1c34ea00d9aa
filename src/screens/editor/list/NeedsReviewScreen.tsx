import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../../api/types';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {NoResults} from '../../../components/NoResults';
import {SearchField} from '../../../components/SearchField';
import {Screen} from '../../../containers/Screen';
import {joinDetails} from '../../../i18n/format';
import {useNeedsReviewCounts} from '../queries';
import {useDebouncedValue} from '../useDebouncedValue';
import {RecordList} from './RecordList';
import {SpreadsheetsButton} from './SpreadsheetsButton';

type DatedKind = keyof Schemas['NeedsReviewCounts'];

const DATED_KINDS: DatedKind[] = ['institution', 'bursary', 'course'];

export function NeedsReviewScreen(): ReactNode {
  const {t} = useTranslation();
  const {data: counts} = useNeedsReviewCounts();
  const [selectedKind, setSelectedKind] = useState(
    DATED_KINDS.find(kind => counts?.[kind]) ?? 'institution',
  );
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen
      title={t('editor.review.title')}
      headerActions={<SpreadsheetsButton kind={selectedKind} />}
      headerControls={
        <>
          <SearchField
            placeholder={t('editor.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {DATED_KINDS.map(kind => (
              <Chip
                key={kind}
                role="radio"
                label={joinDetails(t(`catalogue.kinds.${kind}`), counts?.[kind].toString())}
                isSelected={kind === selectedKind}
                onPress={() => setSelectedKind(kind)}
              />
            ))}
          </ChipRow>
        </>
      }>
      <RecordList
        kind={selectedKind}
        filters={{search, needsReview: true}}
        emptyState={search === '' ? undefined : <NoResults onClear={() => setSearchText('')} />}
      />
    </Screen>
  );
}
