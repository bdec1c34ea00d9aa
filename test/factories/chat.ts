import type {Question, Reply} from '../../src/domain/advisor/chat';
import {addQuestion, addReply} from '../../src/store/advisor';
import {createRowId} from '../../src/store/rowSlice';

const DEFAULTS = {createdAt: '2027-01-08T07:00:00.000Z', usedProfile: false};

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    ...DEFAULTS,
    id: createRowId(),
    role: 'user',
    text: 'Question',
    failed: false,
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  return {
    ...DEFAULTS,
    id: createRowId(),
    role: 'assistant',
    text: 'Reply',
    references: [],
    ...overrides,
  };
}

/** Returns the actions that store one answered question. */
export function buildExchangeActions(
  questionText: string,
  replyText: string,
  createdAt = DEFAULTS.createdAt,
) {
  const question = buildQuestion({text: questionText, createdAt});
  const reply = buildReply({text: replyText, createdAt});
  return [addQuestion(question), addReply({questionId: question.id, reply})];
}
