import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordKind, SavedItemKind} from '../../api/types';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {KindFilter} from '../../components/KindFilter';
import {ScrollBody} from '../../components/ScrollBody';
import {CatalogueGate} from '../../containers/CatalogueGate';
import {Screen} from '../../containers/Screen';
import {useCatalogueRefreshControl} from '../../hooks/useCatalogueRefreshControl';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectSavedItems} from '../../store/savedItems';
import {SavedItemCard} from './SavedItemCard';
import {useUndoRemoval} from './useUndoRemoval';

const KINDS: SavedItemKind[] = ['career', 'course', 'bursary', 'institution'];

export function SavedScreen({navigation}: RootScreenProps<'Saved'>): ReactNode {
  const {t} = useTranslation();
  const savedItems = useAppSelector(selectSavedItems);
  const refreshControl = useCatalogueRefreshControl();
  const [selectedKind, setSelectedKind] = useState<RecordKind | null>(null);
  useUndoRemoval(savedItems);

  if (savedItems.length === 0) {
    return (
      <Screen title={t('saved.title')}>
        <ScrollBody>
          <EmptyState
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            action={{
              label: t('saved.empty.action'),
              icon: 'compass-outline',
              onPress: () => navigation.popTo('Tabs', {screen: 'Explore'}),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const groups = KINDS.map(kind => ({
    kind,
    items: savedItems.filter(item => item.kind === kind),
  })).filter(({items}) => items.length > 0);
  // Removing the last item of the selected kind leaves no such group, which shows every kind.
  const selectedGroup = groups.find(({kind}) => kind === selectedKind);
  return (
    <Screen
      title={t('saved.title')}
      headerControls={
        <KindFilter
          groups={groups}
          value={selectedGroup?.kind ?? null}
          onChange={setSelectedKind}
        />
      }>
      <CatalogueGate>
        {catalogue => (
          <CardList
            key={selectedGroup?.kind}
            data={selectedGroup?.items ?? savedItems}
            keyExtractor={item => item.id}
            getItemType={item => item.kind}
            renderItem={({item}) => <SavedItemCard item={item} catalogue={catalogue} />}
            refreshControl={refreshControl}
          />
        )}
      </CatalogueGate>
    </Screen>
  );
}
