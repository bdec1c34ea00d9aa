import type {CatalogueResponse, ErrorCode, ErrorResponse} from '../../src/api/types';

export interface StubRequest {
  method: string;
  path: string;
  /** The values of the `:name` segments of the route's path. */
  params: Record<string, string>;
  query: URLSearchParams;
  token: string | null;
  /** Parsed when it is JSON, text otherwise. */
  body: unknown;
}

export interface StubResponse {
  status?: number;
  body?: unknown;
}

export type StubHandler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

/** Handlers by method and path, such as `GET /editor/:kind`. */
export type StubRoutes = Record<string, StubHandler>;

export interface CatalogueStub {
  routes: StubRoutes;
  getSnapshot(): CatalogueResponse;
  /** Adds, replaces or retires records, as an editor would. It announces nothing. */
  applyChanges(changes: Partial<CatalogueResponse>): void;
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  overrides: Partial<ErrorResponse> = {},
): StubResponse {
  const body: ErrorResponse = {code, message: code, fieldErrors: [], retryAt: null, ...overrides};
  return {status, body};
}

export function dropConnection(): never {
  throw new Error('Connection reset');
}
