import { attempt, random } from 'es-toolkit';

import type { ApiSchemas, RevisionListener } from '@/src/services/api/api';
import { accountRevisionSchema } from '@/src/services/api/responseSchemas';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Keeps a WebSocket to `url` open, with exponential backoff. Returns a function that closes it. */
export function openRevisionSocket(
  url: string,
  authMessage: ApiSchemas['SocketAuthMessage'],
  listener: RevisionListener,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function handleMessage(event: MessageEvent) {
    const [, message] = attempt(() => accountRevisionSchema.parse(JSON.parse(event.data)));
    if (!message) return;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    listener.onRevision(message.revision);
  }

  function handleClose(event: CloseEvent) {
    if (event.code === UNAUTHORIZED_CLOSE_CODE) {
      listener.onUnauthorized();
      return;
    }
    // Jitter keeps the phones from reconnecting all at once after a server restart.
    reconnectTimer = setTimeout(connectSocket, random(reconnectDelayMs / 2, reconnectDelayMs));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connectSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify(authMessage));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
