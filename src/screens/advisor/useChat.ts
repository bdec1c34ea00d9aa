import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'react-redux';

import {getErrorCode, type ApiErrorCode} from '../../api/client';
import {useApiClient} from '../../context/ApiClientContext';
import {useShowToast} from '../../context/ToastContext';
import type {ChatMessage, Question} from '../../domain/advisor/chat';
import type {Quota} from '../../domain/advisor/quota';
import {useIsOnline} from '../../hooks/useIsOnline';
import {isReflectionDeleted, sendQuestion} from '../../services/advisor';
import type {RootState} from '../../store';
import {addQuestion, selectChatMessages} from '../../store/advisor';
import {useAppSelector} from '../../store/hooks';
import {useQuota} from './useQuota';

export interface Chat {
  messages: ChatMessage[];
  quota: Quota | null;
  /** The question whose request is in flight. */
  pendingQuestionId: string | null;
  /** The latest request's failure. */
  failure: {questionId: string; errorCode: ApiErrorCode} | null;
  canSend: boolean;
  /** Sends a new or failed question. Unless `canSend`, it is only stored, for a retry. */
  submitQuestion: (question: Question) => void;
}

export function useChat(): Chat {
  const {t} = useTranslation();
  const client = useApiClient();
  const store = useStore<RootState>();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const quota = useQuota();
  const messages = useAppSelector(selectChatMessages);
  const {mutate, variables, isPending, error} = useMutation({
    mutationFn: (question: Question) => sendQuestion(client, store, question),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(t('advisor.replied')),
  });

  // Undefined once the chat is cleared, so that a request in flight does not block the new chat.
  const sentQuestion = messages.find(({id}) => id === variables?.id);
  const pendingQuestionId = isPending && sentQuestion ? sentQuestion.id : null;
  const failure =
    error && sentQuestion ? {questionId: sentQuestion.id, errorCode: getErrorCode(error)} : null;
  const canSend = isOnline && pendingQuestionId === null && quota?.remainingMessages !== 0;

  function submitQuestion(question: Question): void {
    if (isReflectionDeleted(store.getState(), question)) {
      showToast(t('advisor.reflectionDeleted'));
    } else if (canSend) {
      mutate(question);
    } else {
      store.dispatch(addQuestion(question));
    }
  }

  return {messages, quota, pendingQuestionId, failure, canSend, submitQuestion};
}
