import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useCatalogue} from '../../context/CatalogueContext';
import {findRecord} from '../../domain/catalogue';
import type {TabParamList, TabScreenProps} from '../../navigation/types';
import {createQuestion} from '../../services/advisor';
import type {Chat} from './useChat';

/** Submits the question that the route's parameters stand for, once, after any pending reply. */
export function useRouteQuestion(
  {route, navigation}: TabScreenProps<'Advisor'>,
  {pendingQuestionId, submitQuestion}: Chat,
): void {
  const {t} = useTranslation();
  const catalogue = useCatalogue();

  const consumeParams = useEffectEvent((params: NonNullable<TabParamList['Advisor']>) => {
    navigation.replaceParams(undefined);
    if ('reflectionId' in params) {
      const {reflectionId} = params;
      submitQuestion(createQuestion({text: t('advisor.reflectionQuestion'), reflectionId}));
      return;
    }
    const career = catalogue && findRecord(catalogue, 'career', params.careerId);
    if (career) {
      const text = t('advisor.careerQuestion', {career: career.title});
      submitQuestion(createQuestion({text, record: {kind: 'career', id: career.id}}));
    }
  });

  useEffect(() => {
    if (route.params && pendingQuestionId === null) {
      consumeParams(route.params);
    }
  }, [route.params, pendingQuestionId]);
}
