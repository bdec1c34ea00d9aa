import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {NoResults} from '../../components/NoResults';
import {SearchField} from '../../components/SearchField';
import type {Catalogue} from '../../domain/catalogue';
import {searchRecords} from '../../domain/search';
import {FIELD_APPEARANCE} from '../../theme/appearance';

interface CareerSheetProps {
  catalogue: Catalogue;
  onSelect: (careerId: string) => void;
  onClose: () => void;
}

export function CareerSheet({catalogue, onSelect, onClose}: CareerSheetProps): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');
  return (
    <BottomSheet title={t('subjectChoice.target.careerPlaceholder')} onClose={onClose}>
      <SearchField
        placeholder={t('subjectChoice.target.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchRecords(catalogue, 'career', query)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        // The list shrinks from this height to fit, so the search field stays still as results change.
        style={{height}}
        ListEmptyComponent={<NoResults onClear={() => setQuery('')} />}
        renderItem={({item: career}) => (
          <ListRow
            leading={<IconTile {...FIELD_APPEARANCE[career.field]} size={32} />}
            title={career.title}
            onPress={() => {
              onClose();
              onSelect(career.id);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
