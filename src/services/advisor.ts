import {askAdvisor} from '../api/advisor';
import {ApiError, type ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import {
  buildHistory,
  type Question,
  type QuestionContent,
  type Reply,
} from '../domain/advisor/chat';
import {getQuotaResetTime, type Quota} from '../domain/advisor/quota';
import type {AppStore, RootState} from '../store';
import {
  addQuestion,
  addReply,
  selectChatMessages,
  selectInstallationId,
  selectSharedProfile,
  setInstallationId,
  setQuota,
} from '../store/advisor';
import {selectLanguage} from '../store/profile';
import {selectReflection} from '../store/reflections';
import {createRowId} from '../store/rowSlice';
import {selectUser} from '../store/session';

export function createQuestion(content: QuestionContent): Question {
  const createdAt = new Date().toISOString();
  return {...content, id: createRowId(), role: 'user', createdAt, failed: true, usedProfile: false};
}

function selectReflectionAnswers(
  state: RootState,
  id: string,
): Schemas['AdvisorRequest']['reflection'] {
  const reflection = selectReflection(state, id);
  if (!reflection) {
    return undefined;
  }
  const {step1, step2, step3, step4, step5} = reflection;
  return {step1, step2, step3, step4, step5};
}

export function isReflectionDeleted(state: RootState, {reflectionId}: Question): boolean {
  return reflectionId !== undefined && selectReflection(state, reflectionId) === null;
}

function buildRequest(
  state: RootState,
  {text, record, reflectionId}: Question,
): Schemas['AdvisorRequest'] {
  const profile = selectSharedProfile(state);
  return {
    message: text,
    history: buildHistory(selectChatMessages(state), profile !== null),
    language: selectLanguage(state),
    installationId: selectUser(state) ? undefined : selectInstallationId(state),
    record,
    profile: profile ?? undefined,
    reflection: reflectionId ? selectReflectionAnswers(state, reflectionId) : undefined,
  };
}

/** Stores `question`, then its reply and the quota. Rejects with an `ApiError`, leaving it failed. */
export async function sendQuestion(
  client: ApiClient,
  store: AppStore,
  question: Question,
): Promise<void> {
  const state = store.getState();
  const sentAt = new Date();
  const installationId = selectInstallationId(state) ?? createRowId();
  const userId = selectUser(state)?.id ?? null;
  const usedProfile = selectSharedProfile(state) !== null;

  function storeQuota(quota: Omit<Quota, 'userId'>): void {
    // The id differs when the phone's data was cleared during the request.
    if (selectInstallationId(store.getState()) === installationId) {
      store.dispatch(setQuota({...quota, userId}));
    }
  }

  store.dispatch(setInstallationId(installationId));
  store.dispatch(addQuestion({...question, usedProfile, createdAt: sentAt.toISOString()}));
  try {
    const request = buildRequest(store.getState(), question);
    const {reply: text, references, remainingMessages} = await askAdvisor(client, request);
    const createdAt = new Date().toISOString();
    const reply: Reply = {
      id: createRowId(),
      role: 'assistant',
      text,
      references,
      createdAt,
      usedProfile,
    };
    store.dispatch(addReply({questionId: question.id, reply}));
    storeQuota({remainingMessages, isGuestLimit: false, resetsAt: getQuotaResetTime(sentAt)});
  } catch (error) {
    const response = error instanceof ApiError ? error.response : null;
    if (response?.code === 'advisor_daily_limit' || response?.code === 'advisor_guest_limit') {
      storeQuota({
        remainingMessages: 0,
        isGuestLimit: response.code === 'advisor_guest_limit',
        resetsAt: getQuotaResetTime(sentAt, response.retryAt),
      });
    }
    throw error;
  }
}
