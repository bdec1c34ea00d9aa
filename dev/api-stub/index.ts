// A small in-memory HTTP server for the app's tests. The real server's rules are tested in server/.
import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

import {WebSocketServer} from 'ws';

import type {CatalogueResponse} from '../../src/api/types';
import {createAccountsStub, type AccountsStub} from './routes/accounts';
import {createAdvisorStub, type AdvisorStub} from './routes/advisor';
import {createCatalogueStub} from './routes/catalogue';
import {createEditorStub, type EditorStub} from './routes/editor';
import {
  buildErrorResponse,
  type CatalogueStub,
  type StubRequest,
  type StubResponse,
  type StubRoutes,
} from './types';

export interface ApiStub {
  baseUrl: string;
  /** Replace an entry to make that route fail or wait. A handler that throws drops the connection. */
  routes: StubRoutes;
  requests: StubRequest[];
  catalogue: CatalogueStub;
  accounts: AccountsStub;
  advisor: AdvisorStub;
  editor: EditorStub;
  /** The server side of `/catalogue/events`. */
  webSocketServer: WebSocketServer;
  close(): void;
}

async function readRequest(message: IncomingMessage): Promise<StubRequest> {
  const url = new URL(message.url!, 'http://localhost');
  const content = await text(message);
  const isJson = content !== '' && message.headers['content-type']?.includes('json');
  return {
    method: message.method!,
    path: url.pathname,
    params: {},
    query: url.searchParams,
    token: message.headers.authorization?.replace('Bearer ', '') ?? null,
    body: isJson ? JSON.parse(content) : content,
  };
}

async function dispatchRequest(routes: StubRoutes, request: StubRequest): Promise<StubResponse> {
  for (const [route, handleRequest] of Object.entries(routes)) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${request.method} ${request.path}`);
    if (match) {
      return handleRequest({...request, params: {...match.groups}});
    }
  }
  return buildErrorResponse(404, 'not_found');
}

export async function startApiStub(initialCatalogue: CatalogueResponse): Promise<ApiStub> {
  const catalogue = createCatalogueStub(initialCatalogue);
  const accounts = createAccountsStub();
  const advisor = createAdvisorStub(catalogue);
  const editor = createEditorStub(catalogue, accounts);
  const routes = {...catalogue.routes, ...accounts.routes, ...advisor.routes, ...editor.routes};
  const requests: StubRequest[] = [];

  const server = createServer(async (message, response) => {
    try {
      const request = await readRequest(message);
      requests.push(request);
      const {status = 200, body} = await dispatchRequest(routes, request);
      response.writeHead(status, {'Content-Type': 'application/json', Connection: 'close'});
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    } catch {
      response.destroy();
    }
  });
  const webSocketServer = new WebSocketServer({server, path: '/catalogue/events'});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function close(): void {
    webSocketServer.clients.forEach(socket => socket.terminate());
    server.close();
    server.closeAllConnections();
  }

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {baseUrl, routes, requests, catalogue, accounts, advisor, editor, webSocketServer, close};
}
