import type {Schemas} from '../../../src/api/types';
import type {CatalogueStub, StubRoutes} from '../types';

const DAILY_MESSAGE_LIMIT = 30;

export interface AdvisorStub {
  routes: StubRoutes;
  /** The text of each reply. */
  reply: string;
  /** The bodies of the answered requests. */
  requests: Schemas['AdvisorRequest'][];
}

/** Each reply refers to the courses that the message names. */
export function createAdvisorStub(catalogue: CatalogueStub): AdvisorStub {
  function answerRequest(request: Schemas['AdvisorRequest']): Schemas['AdvisorResponse'] {
    stub.requests.push(request);
    const courses = catalogue
      .getSnapshot()
      .courses.filter(({name}) => request.message.includes(name));
    return {
      reply: stub.reply,
      references: courses.map(({id}) => ({kind: 'course', id})),
      remainingMessages: DAILY_MESSAGE_LIMIT - stub.requests.length,
    };
  }

  const stub: AdvisorStub = {
    routes: {
      'POST /advisor': ({body}) => ({body: answerRequest(body as Schemas['AdvisorRequest'])}),
    },
    reply: 'Here is what I found.',
    requests: [],
  };
  return stub;
}
