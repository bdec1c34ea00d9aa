import type {ApiClient} from './client';
import type {Schemas} from './types';

export function askAdvisor(
  client: ApiClient,
  request: Schemas['AdvisorRequest'],
): Promise<Schemas['AdvisorResponse']> {
  return client.sendRequest({method: 'POST', url: '/advisor', data: request});
}
