import {useEffect, useState, type ReactNode} from 'react';
import {useStore} from 'react-redux';

import type {Account} from '../api/types';
import {restoreSession, type Session, type SessionActions} from '../services/session';
import type {RootState} from '../store';
import {useAppSelector} from '../store/hooks';
import {selectUser} from '../store/session';
import {ApiClientContext} from './ApiClientContext';
import {createRequiredContext} from './createRequiredContext';
import {usePlatformServices} from './PlatformContext';

interface SessionProviderProps {
  apiBaseUrl: string;
  children: ReactNode;
}

const [SessionContext, useSessionActions] = createRequiredContext<SessionActions>('SessionContext');

/** `user` is null for a guest. The functions keep their identity between renders. */
export function useSession(): SessionActions & {user: Account | null} {
  return {...useSessionActions(), user: useAppSelector(selectUser)};
}

/** Reads the token, then provides the session and the API client that sends the token. */
export function SessionProvider({apiBaseUrl, children}: SessionProviderProps): ReactNode {
  const {tokenStore, networkMonitor} = usePlatformServices();
  const store = useStore<RootState>();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    restoreSession({baseUrl: apiBaseUrl, store, tokenStore, networkMonitor}).then(setSession);
  }, [apiBaseUrl, store, tokenStore, networkMonitor]);
  useEffect(() => session?.start(), [session]);

  return (
    session && (
      <SessionContext value={session.actions}>
        <ApiClientContext value={session.client}>{children}</ApiClientContext>
      </SessionContext>
    )
  );
}
