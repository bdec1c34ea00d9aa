import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {useStore} from 'react-redux';

import type {Account} from '../api/types';
import {subscribeToForeground} from '../platform/appState';
import {Session} from '../services/session';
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

const [SessionContext, useSessionService] = createRequiredContext<Session>('SessionContext');

/** `user` is null for a guest. */
export function useSession(): {
  user: Account | null;
  refreshAccount: () => Promise<void>;
  signOut: () => void;
} {
  const session = useSessionService();
  const user = useAppSelector(selectUser);
  const actions = useMemo(
    () => ({refreshAccount: () => session.refreshAccount(), signOut: () => session.signOut()}),
    [session],
  );
  return {...actions, user};
}

/** Reads the token, then provides the session and the API client that sends the token. */
export function SessionProvider({apiBaseUrl, children}: SessionProviderProps): ReactNode {
  const services = usePlatformServices();
  const store = useStore<RootState>();
  const [session] = useState(() => new Session(apiBaseUrl, store, services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    session.restoreToken().then(() => {
      setIsRestored(true);
      session.refreshAccount();
    });
    return subscribeToForeground(isForeground => isForeground && session.refreshAccount());
  }, [session]);

  return (
    isRestored && (
      <SessionContext value={session}>
        <ApiClientContext value={session.client}>{children}</ApiClientContext>
      </SessionContext>
    )
  );
}
