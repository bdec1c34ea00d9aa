import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionDialog} from '../../components/ActionDialog';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {RowGroup} from '../../components/RowGroup';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {Screen} from '../../containers/Screen';
import {STEP_NAMES} from '../../domain/reflection';
import type {RootNavigation} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {deleteReflection} from '../../store/reflections';
import {AnswerCard} from './AnswerCard';
import {NextSteps} from './NextSteps';
import {ReflectionHero, ReflectionRow} from './ReflectionSummaries';

interface ReflectionReviewProps {
  reflectionId: string;
  /** Every reflection, latest first. */
  reflectionIds: string[];
  onSelect: (reflectionId: string) => void;
  onStartNew: () => void;
}

export function ReflectionReview({
  reflectionId,
  reflectionIds,
  onSelect,
  onStartNew,
}: ReflectionReviewProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const otherIds = reflectionIds.filter(id => id !== reflectionId);

  return (
    <Screen
      title={t('reflection.title')}
      headerActions={
        <IconButton
          icon="trash-can-outline"
          label={t('reflection.review.delete')}
          onPress={() => setIsConfirming(true)}
        />
      }
      footer={
        <>
          <Button
            icon="message-text-outline"
            label={t('reflection.review.summarise')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Advisor', params: {reflectionId}})}
          />
          <AppText variant="caption" tone="neutral" isCentered>
            {t('reflection.review.summariseNote')}
          </AppText>
        </>
      }>
      <ScrollBody>
        <ReflectionHero reflectionId={reflectionId} isLatest={reflectionId === reflectionIds[0]} />
        {STEP_NAMES.map((stepName, stepIndex) => (
          <AnswerCard
            key={stepName}
            reflectionId={reflectionId}
            stepName={stepName}
            onPress={() => navigation.navigate('ReflectionStep', {id: reflectionId, stepIndex})}
          />
        ))}
        <Button
          variant="outlined"
          icon="plus"
          label={t('reflection.review.startNew')}
          onPress={onStartNew}
        />
        {otherIds.length > 0 && (
          <>
            <SectionHeader title={t('reflection.review.others')} />
            <RowGroup>
              {otherIds.map(id => (
                <ReflectionRow key={id} reflectionId={id} onPress={() => onSelect(id)} />
              ))}
            </RowGroup>
          </>
        )}
        <NextSteps />
      </ScrollBody>
      {isConfirming && (
        <ActionDialog
          title={t('reflection.review.deleteTitle')}
          message={t('reflection.review.deleteMessage')}
          actions={[
            {
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => dispatch(deleteReflection(reflectionId)),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
