import {focusManager, onlineManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';

import {subscribeToForeground} from '../platform/appState';
import {usePlatformServices} from './PlatformContext';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {retry: false},
      // By default an offline mutation waits and runs later, when the user no longer expects it.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Provides react-query, connected to the phone's network and foreground state. */
export function QueryProvider({children}: {children: ReactNode}): ReactNode {
  const {networkMonitor} = usePlatformServices();
  const [queryClient] = useState(createQueryClient);

  // A layout effect runs before the effects in which children start their queries.
  useLayoutEffect(() => {
    onlineManager.setEventListener(setOnline => networkMonitor.subscribe(setOnline));
    focusManager.setEventListener(subscribeToForeground);
  }, [networkMonitor]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
