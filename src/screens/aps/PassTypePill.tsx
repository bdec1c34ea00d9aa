import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Pill} from '../../components/Pill';
import {calculateAps} from '../../domain/aps';
import {getPassType} from '../../domain/passType';
import type {Mark} from '../../domain/subjects';

export function PassTypePill({marks}: {marks: readonly Mark[]}): ReactNode {
  const {t} = useTranslation();
  if (!calculateAps(marks).isComplete) {
    return <Pill tone="warning" icon="progress-pencil" label={t('aps.incomplete')} />;
  }
  const passType = getPassType(marks);
  const label = t(`admission.passTypes.${passType}`);
  return passType === 'none' ? (
    <Pill tone="warning" icon="alert-circle" label={label} />
  ) : (
    <Pill tone="success" icon="check-circle" label={label} />
  );
}
