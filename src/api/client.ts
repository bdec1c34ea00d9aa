import axios, {HttpStatusCode, isAxiosError, type AxiosRequestConfig} from 'axios';

import type {ErrorCode, ErrorResponse} from './types';

const DEFAULT_TIMEOUT_MILLISECONDS = 30_000;

export type ApiErrorCode = ErrorCode | 'no_connection' | 'timeout' | 'unexpected_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** Null when the server sent no error body. */
    readonly response: ErrorResponse | null = null,
  ) {
    super(response?.message ?? `The request failed with code ${code}`);
  }
}

export interface ApiClient {
  baseUrl: string;
  /** Resolves to the response body, or rejects with an `ApiError`. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the current token. */
  onUnauthorized: () => void;
}

function convertError(error: unknown): ApiError {
  if (!isAxiosError<ErrorResponse | null>(error)) {
    return new ApiError('unexpected_response');
  }
  if (!error.response) {
    return new ApiError('no_connection');
  }
  const body = error.response.data;
  return body?.code ? new ApiError(body.code, body) : new ApiError('unexpected_response');
}

export function createApiClient({baseUrl, getToken, onUnauthorized}: ApiClientOptions): ApiClient {
  const instance = axios.create({
    baseURL: baseUrl,
    // A mobile network that has run out of data answers 200 with its own HTML page.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });

  instance.interceptors.request.use(
    config => {
      const token = getToken();
      if (token !== null) {
        config.headers.setAuthorization(`Bearer ${token}`);
      }
      return config;
    },
    undefined,
    {synchronous: true},
  );

  instance.interceptors.response.use(undefined, (error: unknown) => {
    const isRefused = isAxiosError(error) && convertError(error).code === 'unauthorized';
    // A late refusal of an earlier sign-in's token must not end the current session.
    if (isRefused && error.config?.headers.Authorization === `Bearer ${getToken()}`) {
      onUnauthorized();
    }
    throw error;
  });

  async function sendRequest<Body>({
    timeout = DEFAULT_TIMEOUT_MILLISECONDS,
    ...config
  }: AxiosRequestConfig): Promise<Body> {
    // Android reports the expiry of axios's own timeout as a network error.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeout);
    try {
      const {status, data} = await instance.request<Body>({...config, signal: controller.signal});
      // axios skips JSON parsing for an empty body, which a proxy can also answer with.
      if (data === '' && status !== HttpStatusCode.NoContent) {
        throw new ApiError('unexpected_response');
      }
      return data;
    } catch (error) {
      throw controller.signal.aborted ? new ApiError('timeout') : convertError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {baseUrl, sendRequest};
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unexpected_response';
}
