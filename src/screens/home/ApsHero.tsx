import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from '../../components/IconTile';
import {ScoreRing} from '../../components/ScoreRing';
import {MAXIMUM_APS} from '../../domain/aps';
import {getPassType} from '../../domain/passType';
import {countQualifiedCourses} from '../../domain/qualifiedCourses';
import {useEligibility} from '../../hooks/useEligibility';
import {joinDetails} from '../../i18n/format';
import {selectEligibilityMarks, selectLatestApsResult} from '../../store/apsResults';
import {useAppSelector} from '../../store/hooks';
import {HeroLink} from './HeroLink';

export function ApsHero(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useAppSelector(selectLatestApsResult);
  const marks = useAppSelector(selectEligibilityMarks);
  const eligibility = useEligibility();
  const count = useMemo(
    () => (eligibility ? countQualifiedCourses(eligibility) : 0),
    [eligibility],
  );

  if (result === null || marks === null) {
    return (
      <HeroLink
        leading={<IconTile icon="calculator-variant" tone="warning" size={48} />}
        title={t(result ? 'home.aps.incompleteTitle' : 'home.aps.promptTitle')}
        message={t(result ? 'home.aps.incompleteMessage' : 'home.aps.promptMessage')}
        onPress={() => navigation.navigate('ApsCalculator')}
      />
    );
  }
  return (
    <HeroLink
      leading={<ScoreRing score={result.total} maximum={MAXIMUM_APS} size={76} />}
      title={count > 0 ? t('home.aps.qualifyCount', {count}) : t('home.aps.seeOptions')}
      message={joinDetails(
        t('home.aps.score', {total: result.total}),
        t(`admission.passTypes.${getPassType(marks)}`),
      )}
      onPress={() => navigation.navigate('ApsResults')}
    />
  );
}
