import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Bursary} from '../../api/types';
import {SectionHeader} from '../../components/SectionHeader';
import {GuideCard} from '../../containers/recordCards/GuideCard';
import {useCatalogue} from '../../context/CatalogueContext';
import {findRecord} from '../../domain/catalogue';
import {getBursaryGuideId} from '../../domain/funding';

export function BursaryGuide({bursary}: {bursary: Bursary}): ReactNode {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const guideId = getBursaryGuideId(bursary);
  const guide = catalogue && guideId !== null && findRecord(catalogue, 'resource', guideId);
  if (!guide) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('funding.detail.guide')} />
      <GuideCard guide={guide} />
    </>
  );
}
