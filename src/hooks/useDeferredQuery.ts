import {useDeferredValue, useLayoutEffect, useState} from 'react';

/**
 * Replaces `useDeferredValue` for a query that filters a `CardList`. React can discard a deferred
 * render, but FlashList mutates its row indices while rendering, and then reads past the end of
 * its previous `data`. An update from a layout effect is synchronous and is never discarded.
 */
export function useDeferredQuery(query: string): string {
  const deferredQuery = useDeferredValue(query);
  const [committedQuery, setCommittedQuery] = useState(deferredQuery);
  useLayoutEffect(() => setCommittedQuery(deferredQuery), [deferredQuery]);
  return committedQuery;
}
