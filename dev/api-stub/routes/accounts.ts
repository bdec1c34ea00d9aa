import {randomInt, randomUUID} from 'node:crypto';

import type {Account, Schemas} from '../../../src/api/types';
import {InMemorySyncTable} from '../InMemorySyncTable';
import {buildErrorResponse, type StubHandler, type StubRequest, type StubRoutes} from '../types';

type UserHandler = (user: Account, request: StubRequest) => ReturnType<StubHandler>;

export interface AccountsStub {
  routes: StubRoutes;
  /** Creates the account if it is new, and issues a token for it. */
  createCredentials(email: string): Schemas['SignInResponse'];
  /** Returns the code in the latest mail to `email`. */
  getCode(email: string): string;
  getSyncTable(email: string): InMemorySyncTable;
  setEditorRole(email: string, isEditor: boolean): void;
  revokeTokens(): void;
  /** Wraps `handleRequest` so that a request without a valid token gets 401. */
  requireUser(handleRequest: UserHandler): StubHandler;
}

export function createAccountsStub(): AccountsStub {
  const usersByEmail = new Map<string, Account>();
  const usersByToken = new Map<string | null, Account>();
  const codesByEmail = new Map<string, string>();
  const tablesByUserId = new Map<string, InMemorySyncTable>();

  function ensureUser(email: string): Account {
    const user = usersByEmail.get(email) ?? {id: randomUUID(), email, isEditor: false};
    usersByEmail.set(email, user);
    return user;
  }

  function getSyncTable(email: string): InMemorySyncTable {
    const {id} = ensureUser(email);
    const table = tablesByUserId.get(id) ?? new InMemorySyncTable();
    tablesByUserId.set(id, table);
    return table;
  }

  function createCredentials(email: string): Schemas['SignInResponse'] {
    const token = randomUUID();
    const user = ensureUser(email);
    usersByToken.set(token, user);
    return {token, user: {...user}};
  }

  function requireUser(handleRequest: UserHandler): StubHandler {
    return request => {
      const user = usersByToken.get(request.token);
      return user && user === usersByEmail.get(user.email)
        ? handleRequest(user, request)
        : buildErrorResponse(401, 'unauthorized');
    };
  }

  const routes: StubRoutes = {
    'POST /auth/request': ({body}) => {
      const {email} = body as Schemas['SignInCodeRequest'];
      codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
      return {status: 204};
    },
    'POST /auth/verify': ({body}) => {
      const {email, code} = body as Schemas['SignInRequest'];
      if (code !== codesByEmail.get(email)) {
        return buildErrorResponse(400, codesByEmail.has(email) ? 'wrong_code' : 'expired_code');
      }
      codesByEmail.delete(email);
      return {body: createCredentials(email)};
    },
    'GET /account': requireUser(user => ({body: user})),
    'DELETE /account': requireUser(user => {
      usersByEmail.delete(user.email);
      return {status: 204};
    }),
    'PUT /sync': requireUser((user, {body}) => ({
      body: getSyncTable(user.email).syncChanges(body as Schemas['SyncRequest']),
    })),
  };

  return {
    routes,
    createCredentials,
    getCode: email => codesByEmail.get(email)!,
    getSyncTable,
    setEditorRole(email, isEditor) {
      ensureUser(email).isEditor = isEditor;
    },
    revokeTokens: () => usersByToken.clear(),
    requireUser,
  };
}
