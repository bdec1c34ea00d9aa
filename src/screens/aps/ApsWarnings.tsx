import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import type {ApsWarning} from '../../domain/aps';

export function ApsWarnings({warnings}: {warnings: ApsWarning[]}): ReactNode {
  const {t} = useTranslation();
  return warnings.map(warning => (
    <Notice
      key={warning}
      tone="warning"
      icon="alert-outline"
      message={t(`aps.warnings.${warning}`)}
    />
  ));
}
