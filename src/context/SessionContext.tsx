import {useEffect, useState, type ReactNode} from 'react';

import {createApiClient, type ApiClient} from '../api/client';
import {useAppDispatch} from '../store/hooks';
import {setUser} from '../store/session';
import {ApiClientContext} from './ApiClientContext';
import {usePlatformServices} from './PlatformContext';

interface SessionProviderProps {
  apiBaseUrl: string;
  children: ReactNode;
}

/** Reads the token, then provides the API client that sends it. */
export function SessionProvider({apiBaseUrl, children}: SessionProviderProps): ReactNode {
  const {tokenStore} = usePlatformServices();
  const dispatch = useAppDispatch();
  const [client, setClient] = useState<ApiClient | null>(null);

  useEffect(() => {
    tokenStore
      .loadToken()
      .catch(() => null)
      .then(token =>
        setClient(
          createApiClient({
            baseUrl: apiBaseUrl,
            getToken: () => token,
            onUnauthorized: () => dispatch(setUser(null)),
          }),
        ),
      );
  }, [apiBaseUrl, dispatch, tokenStore]);

  return client && <ApiClientContext value={client}>{children}</ApiClientContext>;
}
