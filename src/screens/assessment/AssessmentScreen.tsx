import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {Screen} from '../../containers/Screen';
import type {RootScreenProps} from '../../navigation/types';
import {selectIncompleteRun, selectLatestCompletedRun} from '../../store/assessmentRuns';
import {useAppSelector} from '../../store/hooks';
import {AssessmentResults} from './AssessmentResults';
import {ResumeCard} from './ResumeCard';

const INTRODUCTION_ROWS = [
  {name: 'length', icon: 'timer-outline', tone: 'info'},
  {name: 'honesty', icon: 'emoticon-happy-outline', tone: 'warning'},
  {name: 'outcome', icon: 'star-four-points', tone: 'violet'},
] as const;

export function AssessmentScreen({navigation}: RootScreenProps<'Assessment'>): ReactNode {
  const {t} = useTranslation();
  const completedRun = useAppSelector(selectLatestCompletedRun);
  const incompleteRun = useAppSelector(selectIncompleteRun);

  if (completedRun) {
    return <AssessmentResults completedRun={completedRun} incompleteRun={incompleteRun} />;
  }
  const stage = incompleteRun ? 'resume' : 'introduction';
  return (
    <Screen
      title={t('assessment.title')}
      footer={
        !incompleteRun && (
          <Button
            label={t('assessment.introduction.start')}
            onPress={() => navigation.navigate('AssessmentQuestions')}
          />
        )
      }>
      <ScrollBody>
        <EmptyState
          title={t(`assessment.${stage}.title`)}
          message={t(`assessment.${stage}.message`)}
        />
        {incompleteRun && <ResumeCard run={incompleteRun} />}
        <RowGroup>
          {INTRODUCTION_ROWS.map(({name, ...appearance}) => (
            <ListRow
              key={name}
              leading={<IconTile {...appearance} />}
              title={t(`assessment.introduction.${name}.title`)}
              subtitle={t(`assessment.introduction.${name}.message`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
