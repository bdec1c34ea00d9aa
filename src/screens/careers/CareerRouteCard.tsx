import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Career} from '../../api/types';
import {Button} from '../../components/Button';
import {LabelledValue} from '../../components/LabelledValue';
import {TitledCard} from '../../components/TitledCard';
import {useAppSelector} from '../../store/hooks';
import {selectRole} from '../../store/profile';

export function CareerRouteCard({career}: {career: Career}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const role = useAppSelector(selectRole);
  return (
    <TitledCard title={t('careers.route.title')}>
      {career.schoolSubjects !== null && (
        <LabelledValue
          icon="book-open-variant"
          label={t('careers.route.subjects')}
          value={t('careers.route.subjectsValue', {subjects: career.schoolSubjects})}
        />
      )}
      <LabelledValue icon="school" label={t('careers.route.study')} value={career.qualifications} />
      {career.registration !== null && (
        <LabelledValue
          icon="certificate"
          label={t('careers.route.registration')}
          value={career.registration}
        />
      )}
      {(role === 'learner' || role === 'parent') && (
        <Button
          variant="outlined"
          isCompact
          icon="sign-direction"
          label={t('careers.route.chooseSubjects')}
          onPress={() => navigation.navigate('SubjectChoice', {careerId: career.id})}
        />
      )}
    </TitledCard>
  );
}
