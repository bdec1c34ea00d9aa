import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {countExcessCharacters, type StepName} from '../../domain/reflection';
import {layout} from '../../theme';
import {STEP_APPEARANCE} from './stepAppearance';
import {useReflectionAnswer} from './useReflectionAnswer';

interface AnswerCardProps {
  reflectionId: string;
  stepName: StepName;
  onPress: () => void;
}

export function AnswerCard({reflectionId, stepName, onPress}: AnswerCardProps): ReactNode {
  const {t} = useTranslation();
  const {answer} = useReflectionAnswer(reflectionId, stepName);
  const excessCount = countExcessCharacters(answer);
  return (
    <Card onPress={onPress}>
      <View style={layout.row}>
        <IconTile {...STEP_APPEARANCE[stepName]} size={36} />
        <AppText variant="subtitle" style={layout.fill}>
          {t(`reflection.steps.${stepName}.title`)}
        </AppText>
        <Icon name="pencil-outline" size={20} tone="primary" />
      </View>
      {answer === '' ? (
        <AppText tone="neutral">{t('reflection.review.unanswered')}</AppText>
      ) : (
        <AppText numberOfLines={8}>{answer}</AppText>
      )}
      {excessCount > 0 && (
        <FieldError message={t('reflection.step.tooLong', {count: excessCount})} />
      )}
    </Card>
  );
}
