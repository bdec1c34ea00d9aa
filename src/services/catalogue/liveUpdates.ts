import {focusManager, onlineManager} from '@tanstack/react-query';

import type {Unsubscribe} from '../../platform/types';
import {getRetryDelay} from '../backoff';

/** Calls `onChange` when the catalogue may have changed, while the app is open and online. */
export function startLiveUpdates(url: string, onChange: () => void): Unsubscribe {
  let socket: WebSocket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => {
      failureCount = 0;
      // Changes made while the socket was closed were not announced.
      onChange();
    };
    socket.onmessage = onChange;
    // Every error is followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      retryTimer = setTimeout(connectSocket, getRetryDelay(failureCount));
      failureCount += 1;
    };
  }

  function closeSocket(): void {
    clearTimeout(retryTimer);
    if (socket !== null) {
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  // iOS suspends a socket in the background and reports its closure up to an hour late.
  function updateConnection(): void {
    closeSocket();
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      connectSocket();
    }
  }

  const subscriptions = [
    focusManager.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
  ];
  updateConnection();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    closeSocket();
  };
}
