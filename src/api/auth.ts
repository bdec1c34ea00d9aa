import type {ApiClient} from './client';
import type {Schemas} from './types';

export type Credentials = Schemas['SignInResponse'];

export function requestSignInCode(
  client: ApiClient,
  data: Schemas['SignInCodeRequest'],
): Promise<void> {
  return client.sendRequest({method: 'POST', url: '/auth/request', data});
}

export function verifySignInCode(
  client: ApiClient,
  data: Schemas['SignInRequest'],
): Promise<Credentials> {
  return client.sendRequest({method: 'POST', url: '/auth/verify', data});
}
