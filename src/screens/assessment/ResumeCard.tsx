import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AssessmentRun} from '../../api/types';
import {ActionDialog} from '../../components/ActionDialog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {ITEM_COUNT} from '../../domain/assessment';
import {deleteAssessmentRun} from '../../store/assessmentRuns';
import {useAppDispatch} from '../../store/hooks';
import {layout} from '../../theme';

export function ResumeCard({run, message}: {run: AssessmentRun; message?: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const answerCount = run.answers.length;

  function restartRun(): void {
    setIsConfirming(false);
    dispatch(deleteAssessmentRun(run.id));
    navigation.navigate('AssessmentQuestions');
  }

  return (
    <Card>
      {message !== undefined && <AppText tone="neutral">{message}</AppText>}
      <AppText variant="subtitle">
        {t('assessment.resume.progress', {answered: answerCount, total: ITEM_COUNT})}
      </AppText>
      <ProgressBar label={t('assessment.question.progress')} fraction={answerCount / ITEM_COUNT} />
      <View style={layout.tightStack}>
        <Button
          label={t('assessment.resume.continue', {number: answerCount + 1})}
          onPress={() => navigation.navigate('AssessmentQuestions')}
        />
        <Button
          variant="text"
          isCompact
          label={t('assessment.resume.restart')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ActionDialog
          title={t('assessment.resume.restartTitle')}
          message={t('assessment.resume.restartMessage')}
          actions={[
            {
              label: t('assessment.resume.restartConfirm'),
              isDestructive: true,
              onPress: restartRun,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
