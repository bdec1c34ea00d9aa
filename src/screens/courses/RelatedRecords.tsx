import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Course} from '../../api/types';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {SectionHeader} from '../../components/SectionHeader';
import {BursaryCard} from '../../containers/recordCards/BursaryCard';
import {useToday} from '../../context/TodayContext';
import type {Catalogue} from '../../domain/catalogue';
import {
  getCourseStudyLevel,
  selectCourseBursaries,
  selectCourseCareers,
} from '../../domain/courseLinks';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import type {RootNavigation} from '../../navigation/types';
import {FIELD_APPEARANCE} from '../../theme/appearance';

const PREVIEW_BURSARY_COUNT = 3;

interface RelatedRecordsProps {
  course: Course;
  catalogue: Catalogue;
}

export function RelatedCareers({course, catalogue}: RelatedRecordsProps): ReactNode {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const careers = selectCourseCareers(catalogue.careers, course);
  if (careers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('courses.careers')} />
      <ChipRow>
        {careers.map(({id, title, field}) => (
          <Chip
            key={id}
            // A field from a newer server has no icon.
            icon={FIELD_APPEARANCE[field]?.icon}
            label={title}
            onPress={() => openRecord({kind: 'career', id})}
          />
        ))}
      </ChipRow>
    </>
  );
}

export function RelatedBursaries({course, catalogue}: RelatedRecordsProps): ReactNode {
  const {t} = useTranslation();
  const {sastDate} = useToday();
  const navigation = useNavigation<RootNavigation>();
  const bursaries = selectCourseBursaries(catalogue, course, sastDate);
  if (bursaries.length === 0) {
    return null;
  }
  const params = {field: course.field, studyLevel: getCourseStudyLevel(catalogue, course)};
  return (
    <>
      <SectionHeader
        title={t('courses.bursaries')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Funding', params}),
        }}
      />
      {bursaries.slice(0, PREVIEW_BURSARY_COUNT).map(bursary => (
        <BursaryCard key={bursary.id} bursary={bursary} />
      ))}
    </>
  );
}
