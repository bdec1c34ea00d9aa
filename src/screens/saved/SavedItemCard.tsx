import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {SavedItem} from '../../api/types';
import {IconTile} from '../../components/IconTile';
import {SummaryCard} from '../../components/SummaryCard';
import {RecordCard} from '../../containers/recordCards/RecordCard';
import {SaveButton} from '../../containers/SaveButton';
import {findRecord, type Catalogue} from '../../domain/catalogue';

interface SavedItemCardProps {
  item: SavedItem;
  catalogue: Catalogue;
}

export const SavedItemCard = memo(({item, catalogue}: SavedItemCardProps): ReactNode => {
  const {t} = useTranslation();
  const {kind, refId, title} = item;
  if (findRecord(catalogue, kind, refId)) {
    return <RecordCard kind={kind} id={refId} />;
  }
  return (
    <SummaryCard
      leading={<IconTile icon="archive-outline" tone="neutral" />}
      title={title}
      subtitle={t('catalogue.noLongerListed')}
      accessory={<SaveButton kind={kind} refId={refId} title={title} />}
    />
  );
});
