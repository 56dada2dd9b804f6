import { io } from 'socket.io-client';

import { getApiBaseUrl } from './api/transport';

const MAX_RECONNECTION_DELAY_MS = 60_000;

type LiveUpdateHandlers = {
  /** A topic is the first element of the query keys that have changed. */
  onChange: (topics: string[]) => void;
  /** Events that were sent while the socket was down are lost. */
  onReconnect: () => void;
  /** The server closes or refuses a socket whose token is revoked or has expired. */
  onTokenRefused: () => void;
};

/** Opens the account's socket. Returns the function that closes it. */
export function subscribeToLiveUpdates(
  token: string,
  { onChange, onReconnect, onTokenRefused }: LiveUpdateHandlers
): () => void {
  const socket = io(getApiBaseUrl(), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on('change', ({ topics }: { topics: string[] }) => onChange(topics));
  socket.io.on('reconnect', onReconnect);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') onTokenRefused();
  });
  // A socket stays active while it retries, which it does unless the server refused it.
  socket.on('connect_error', () => {
    if (!socket.active) onTokenRefused();
  });
  return () => void socket.disconnect();
}
