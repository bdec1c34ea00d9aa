import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getAttachmentUrl} from '../api/catalogue';
import type {Attachment} from '../api/types';
import {IconTile} from '../components/IconTile';
import {ListRow} from '../components/ListRow';
import {useApiClient} from '../context/ApiClientContext';
import {useOpenLink} from '../hooks/useOpenLink';
import {formatFileSize} from '../i18n/format';

/** Opens a PDF. Its size is shown first, because the download costs the user data. */
export function AttachmentRow({attachment}: {attachment: Attachment}): ReactNode {
  const {t} = useTranslation();
  const client = useApiClient();
  const openLink = useOpenLink();
  return (
    <ListRow
      leading={<IconTile icon="file-pdf-box" tone="danger" size={40} />}
      title={attachment.fileName}
      subtitle={t('catalogue.attachment', {size: formatFileSize(attachment.sizeBytes)})}
      onPress={() => openLink(getAttachmentUrl(client, attachment))}
    />
  );
}
