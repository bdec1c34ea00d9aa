import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {RecordSummary} from '../../../api/editor';
import type {RecordKind} from '../../../api/types';
import {BottomSheet} from '../../../components/BottomSheet';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {NoResults} from '../../../components/NoResults';
import {SearchField} from '../../../components/SearchField';
import {joinDetails} from '../../../i18n/format';
import {spacing} from '../../../theme';
import {PagedList} from '../PagedList';
import {useRecordPages} from '../queries';
import {useDebouncedValue} from '../useDebouncedValue';
import {useFormatSubtitle} from '../useFormatSubtitle';

const ICONS = {
  radio: {selected: 'radiobox-marked', unselected: 'radiobox-blank'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
} as const;

interface RecordPickerSheetProps {
  kind: RecordKind;
  rowRole: keyof typeof ICONS;
  selectedIds: string[];
  onPressRecord: (id: string) => void;
  onClose: () => void;
}

/** Searches the server's records of every status. */
export function RecordPickerSheet({
  kind,
  rowRole,
  selectedIds,
  onPressRecord,
  onClose,
}: RecordPickerSheetProps): ReactNode {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const formatSubtitle = useFormatSubtitle();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useRecordPages(kind, {search});

  function renderRecord({id, title, subtitle, status}: RecordSummary): ReactElement {
    const isSelected = selectedIds.includes(id);
    const {selected, unselected} = ICONS[rowRole];
    return (
      <ListRow
        role={rowRole}
        aria-checked={isSelected}
        title={title}
        subtitle={joinDetails(
          status !== 'published' && t(`editor.statuses.${status}`),
          formatSubtitle({id, subtitle}),
        )}
        trailing={isSelected ? <Icon name={selected} tone="primary" /> : <Icon name={unselected} />}
        onPress={() => onPressRecord(id)}
      />
    );
  }

  return (
    <BottomSheet title={t(`catalogue.kinds.${kind}`)} onClose={onClose}>
      <SearchField
        placeholder={t('editor.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={[styles.list, {height}]}>
        <PagedList
          key={search}
          query={query}
          renderItem={({item}) => renderRecord(item)}
          ItemSeparatorComponent={null}
          ListEmptyComponent={<NoResults onClear={() => setSearchText('')} />}
        />
      </View>
      {rowRole === 'checkbox' && <Button label={t('common.done')} onPress={onClose} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // It shrinks from the window's height, so the sheet keeps its size while the results change.
  list: {flexShrink: 1, marginHorizontal: -spacing.lg},
});
