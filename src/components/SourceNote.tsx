import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {CatalogueRecord} from '../domain/catalogue';
import {Notice} from './Notice';

/** Where a record's facts come from, with a warning when they are unconfirmed. */
export function SourceNote({record}: {record: CatalogueRecord}): ReactNode {
  const {t} = useTranslation();
  const message = t('catalogue.source', {note: record.sourceNote});
  if ('needsConfirmation' in record && record.needsConfirmation) {
    const title = t('funder' in record ? 'catalogue.confirmFunder' : 'catalogue.confirm');
    return <Notice tone="warning" icon="alert-outline" title={title} message={message} />;
  }
  return <Notice tone="neutral" icon="file-document-outline" message={message} />;
}
