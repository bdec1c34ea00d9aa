import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {StepProgress} from '../../components/StepProgress';
import {Screen} from '../../containers/Screen';
import {STEP_NAMES} from '../../domain/reflection';
import type {RootScreenProps} from '../../navigation/types';
import {layout} from '../../theme';
import {AnswerField} from './AnswerField';
import {STEP_APPEARANCE} from './stepAppearance';

const PROMPT_NAMES = ['first', 'second', 'third'] as const;

export function ReflectionStepScreen({
  navigation,
  route,
}: RootScreenProps<'ReflectionStep'>): ReactNode {
  const {t} = useTranslation();
  const {id, stepIndex} = route.params;
  const stepName = STEP_NAMES[stepIndex]!;
  const appearance = STEP_APPEARANCE[stepName];
  const isLastStep = stepIndex === STEP_NAMES.length - 1;
  const openReview = (): void => navigation.popTo('Reflection');

  return (
    <Screen
      title={t('reflection.title')}
      headerControls={
        <StepProgress
          label={t('reflection.step.position', {
            number: stepIndex + 1,
            total: STEP_NAMES.length,
            title: t(`reflection.steps.${stepName}.title`),
          })}
          fraction={(stepIndex + 1) / STEP_NAMES.length}
          action={{label: t('reflection.step.finishLater'), onPress: openReview}}
        />
      }
      footer={
        <View style={layout.row}>
          {stepIndex > 0 && (
            <Button
              variant="outlined"
              label={t('reflection.step.previous')}
              onPress={() => navigation.setParams({stepIndex: stepIndex - 1})}
              style={layout.fill}
            />
          )}
          <Button
            label={t(isLastStep ? 'reflection.step.finish' : 'reflection.step.next')}
            onPress={
              isLastStep ? openReview : () => navigation.setParams({stepIndex: stepIndex + 1})
            }
            style={layout.fill}
          />
        </View>
      }>
      <ScrollBody key={`${id}:${stepName}`}>
        <Card>
          <View style={layout.row}>
            <IconTile {...appearance} size={52} />
            <AppText role="heading" variant="title" style={layout.fill}>
              {t(`reflection.steps.${stepName}.question`)}
            </AppText>
          </View>
          {PROMPT_NAMES.map(promptName => (
            <View key={promptName} style={layout.row}>
              <Icon name="chat-question-outline" size={20} tone={appearance.tone} />
              <AppText style={layout.fill}>
                {t(`reflection.steps.${stepName}.prompts.${promptName}`)}
              </AppText>
            </View>
          ))}
        </Card>
        <AnswerField reflectionId={id} stepName={stepName} />
        <Notice
          tone={appearance.tone}
          icon="format-quote-open"
          title={t('reflection.step.example')}
          message={t(`reflection.steps.${stepName}.example`)}
        />
      </ScrollBody>
    </Screen>
  );
}
