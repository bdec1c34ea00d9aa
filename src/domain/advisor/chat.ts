import type {ApsResult, Profile, SavedItem, Schemas} from '../../api/types';
import type {RecordReference} from '../catalogue';

export const MAX_MESSAGE_LENGTH = 1_000;
const MAX_HISTORY_MESSAGE_COUNT = 10;
const MAX_SAVED_ITEM_COUNT = 50;

/** The text of a question, and the record or reflection that it refers to. */
export interface QuestionContent {
  text: string;
  record?: RecordReference;
  reflectionId?: string;
}

interface BaseMessage {
  id: string;
  text: string;
  createdAt: string;
  /** Whether the request of this question or reply carried the profile. */
  usedProfile: boolean;
}

export interface Question extends BaseMessage, QuestionContent {
  role: 'user';
  /** True until the reply is stored, so a request that the app did not outlive stays failed. */
  failed: boolean;
}

export interface Reply extends BaseMessage {
  role: 'assistant';
  references: RecordReference[];
}

export type ChatMessage = Question | Reply;

/** Pairs each reply with its question. Requests never overlap, so the two alternate. */
function listExchanges(messages: ChatMessage[]): {question: Question; reply: Reply}[] {
  const answeredMessages = messages.filter(
    message => message.role === 'assistant' || !message.failed,
  );
  return answeredMessages.flatMap((reply, index) => {
    const question = answeredMessages[index - 1];
    return reply.role === 'assistant' && question?.role === 'user' ? {question, reply} : [];
  });
}

/**
 * Returns the latest answered messages, oldest first. A reply can quote the reflection or profile
 * that its request carried, so it is sent only when they could be.
 */
export function buildHistory(
  messages: ChatMessage[],
  isProfileShared: boolean,
): Schemas['AdvisorHistoryMessage'][] {
  return listExchanges(messages)
    .filter(({question}) => question.reflectionId === undefined)
    .filter(({reply}) => isProfileShared || !reply.usedProfile)
    .flatMap(({question, reply}) => [question, reply])
    .slice(-MAX_HISTORY_MESSAGE_COUNT)
    .map(({role, text}) => ({role, content: text}));
}

/** Returns what "use my profile" sends. `savedItems` is ordered newest first. */
export function buildAdvisorProfile(
  {role, grade}: Pick<Profile, 'role' | 'grade'>,
  apsResult: ApsResult | null,
  savedItems: Pick<SavedItem, 'kind' | 'refId'>[],
): Required<Schemas['AdvisorProfile']> {
  return {
    role,
    grade,
    aps: apsResult && {total: apsResult.total, subjects: apsResult.subjects},
    savedItems: savedItems
      .slice(0, MAX_SAVED_ITEM_COUNT)
      .map(({kind, refId}) => ({kind, id: refId})),
  };
}
