import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../../api/client';
import {Notice} from '../../../components/Notice';

export function RequestErrorNotice({error}: {error: Error | null}): ReactNode {
  const {t} = useTranslation();
  return (
    error && (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t(`errors.api.${getErrorCode(error)}`)}
      />
    )
  );
}
