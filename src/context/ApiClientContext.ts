import type {ApiClient} from '../api/client';
import {createRequiredContext} from './createRequiredContext';

export const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');
