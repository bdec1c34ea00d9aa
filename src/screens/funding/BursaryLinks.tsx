import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Bursary} from '../../api/types';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {AttachmentRow} from '../../containers/AttachmentRow';
import {useOpenLink} from '../../hooks/useOpenLink';

export function BursaryLinks({bursary}: {bursary: Bursary}): ReactNode {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  const {url, attachment} = bursary;
  const linkKind = bursary.isListingUrl ? 'listing' : 'website';
  if (url === null && attachment === null) {
    return null;
  }
  return (
    <RowGroup>
      {url !== null && (
        <ListRow
          role="link"
          leading={<IconTile icon="web" tone="info" size={40} />}
          title={t(`funding.links.${linkKind}.title`)}
          subtitle={t(`funding.links.${linkKind}.message`)}
          trailing={<Icon name="open-in-new" size={20} />}
          onPress={() => openLink(url)}
        />
      )}
      {attachment && <AttachmentRow attachment={attachment} />}
    </RowGroup>
  );
}
