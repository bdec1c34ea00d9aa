import {memo, type ReactNode} from 'react';

import type {Resource} from '../../api/types';
import {IconTile} from '../../components/IconTile';
import {SummaryCard} from '../../components/SummaryCard';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {TOPIC_APPEARANCE} from '../../theme/appearance';

export const GuideCard = memo(({guide}: {guide: Resource}): ReactNode => {
  const openRecord = useOpenRecord();
  return (
    <SummaryCard
      leading={<IconTile {...TOPIC_APPEARANCE[guide.topic]} />}
      title={guide.title}
      subtitle={guide.summary}
      onPress={() => openRecord({kind: 'resource', id: guide.id})}
    />
  );
});
