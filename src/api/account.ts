import type {ApiClient} from './client';
import type {Account} from './types';

export function fetchAccount(client: ApiClient): Promise<Account> {
  return client.sendRequest({url: '/account'});
}

export function requestAccountDeletion(client: ApiClient): Promise<void> {
  return client.sendRequest({method: 'DELETE', url: '/account'});
}
