import {memo, type ReactNode} from 'react';

import type {RecordKind} from '../../api/types';
import {useCatalogue} from '../../context/CatalogueContext';
import {
  findRecord,
  type Catalogue,
  type RecordByKind,
  type RecordReference,
} from '../../domain/catalogue';
import {BursaryCard} from './BursaryCard';
import {CareerCard} from './CareerCard';
import {CourseCard} from './CourseCard';
import {GuideCard} from './GuideCard';
import {InstitutionCard} from './InstitutionCard';

const CARD_RENDERERS: {[Kind in RecordKind]: (record: RecordByKind[Kind]) => ReactNode} = {
  career: career => <CareerCard career={career} />,
  course: course => <CourseCard course={course} />,
  institution: institution => <InstitutionCard institution={institution} />,
  bursary: bursary => <BursaryCard bursary={bursary} />,
  resource: guide => <GuideCard guide={guide} />,
};

function renderCard<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
  id: string,
): ReactNode {
  const record = findRecord(catalogue, kind, id);
  return record && CARD_RENDERERS[kind](record);
}

/** The card of a record of any kind. Renders nothing for a record that is not listed. */
export const RecordCard = memo(({kind, id}: RecordReference): ReactNode => {
  const catalogue = useCatalogue();
  return catalogue && renderCard(catalogue, kind, id);
});
