import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RootState} from '.';
import {
  buildAdvisorProfile,
  type ChatMessage,
  type Question,
  type Reply,
} from '../domain/advisor/chat';
import type {Quota} from '../domain/advisor/quota';
import {selectEligibilityMarks, selectLatestApsResult} from './apsResults';
import {selectProfile} from './profile';
import {selectSavedItems} from './savedItems';
import {selectUser} from './session';

const MAX_STORED_MESSAGE_COUNT = 200;

interface AdvisorState {
  messages: ChatMessage[];
  draft: string;
  useProfileInAdvisor: boolean;
  /** Keys a guest's daily quota. Null until the first request. */
  installationId: string | null;
  quota: Quota | null;
}

const initialState: AdvisorState = {
  messages: [],
  draft: '',
  useProfileInAdvisor: false,
  installationId: null,
  quota: null,
};

/** A message that is already in the chat, as on a retry, moves to the end. */
function appendMessage(state: AdvisorState, message: ChatMessage): void {
  const otherMessages = state.messages.filter(({id}) => id !== message.id);
  state.messages = [...otherMessages, message].slice(-MAX_STORED_MESSAGE_COUNT);
}

const slice = createSlice({
  name: 'advisor',
  initialState,
  reducers: {
    addQuestion(state, action: PayloadAction<Question>) {
      appendMessage(state, action.payload);
    },
    /** Drops the reply when its question was cleared during the request. */
    addReply(state, {payload}: PayloadAction<{questionId: string; reply: Reply}>) {
      const question = state.messages.find(({id}) => id === payload.questionId);
      if (question?.role === 'user') {
        question.failed = false;
        appendMessage(state, payload.reply);
      }
    },
    clearChat(state) {
      state.messages = [];
    },
    setDraft(state, action: PayloadAction<string>) {
      state.draft = action.payload;
    },
    setUseProfileInAdvisor(state, action: PayloadAction<boolean>) {
      state.useProfileInAdvisor = action.payload;
    },
    setInstallationId(state, action: PayloadAction<string>) {
      state.installationId = action.payload;
    },
    setQuota(state, action: PayloadAction<Quota | null>) {
      state.quota = action.payload;
    },
  },
});

export const advisorReducer = slice.reducer;
export const {
  addQuestion,
  addReply,
  clearChat,
  setDraft,
  setUseProfileInAdvisor,
  setInstallationId,
  setQuota,
} = slice.actions;

export function selectChatMessages(state: RootState): ChatMessage[] {
  return state.advisor.messages;
}

export function selectDraft(state: RootState): string {
  return state.advisor.draft;
}

export function selectInstallationId(state: RootState): string | null {
  return state.advisor.installationId;
}

/** Returns null when the quota of the current user or guest is unknown. */
export function selectQuota(state: RootState): Quota | null {
  const {quota} = state.advisor;
  return quota?.userId === (selectUser(state)?.id ?? null) ? quota : null;
}

/** Returns null while "use my profile" is off. */
export const selectSharedProfile = createSelector(
  (state: RootState) => (state.advisor.useProfileInAdvisor ? selectProfile(state) : null),
  // The total of an incomplete result is not an APS.
  (state: RootState) => selectEligibilityMarks(state) && selectLatestApsResult(state),
  selectSavedItems,
  (profile, apsResult, savedItems) =>
    profile && buildAdvisorProfile(profile, apsResult, savedItems),
);
