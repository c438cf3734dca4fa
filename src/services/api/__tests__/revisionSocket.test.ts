import { createHttpApi } from '@/src/services/api/httpApi';

let sockets: FakeWebSocket[];
let unsubscribe: () => void;
const listener = { onRevision: jest.fn(), onUnauthorized: jest.fn() };

class FakeWebSocket {
  url: string;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn((code = 1000) => this.onclose?.({ code }));

  constructor(url: string) {
    this.url = url;
    sockets.push(this);
  }
}

const getLastSocket = () => sockets.at(-1)!;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  sockets = [];
  unsubscribe = createHttpApi('https://api.example.com/').subscribeToRevisions('token', listener);
});

test('the token is sent in the first message, not in the URL', () => {
  getLastSocket().onopen?.();

  expect(getLastSocket().url).toBe('wss://api.example.com/sync/events');
  expect(getLastSocket().send.mock.calls).toEqual([['{"sessionToken":"token"}']]);
});

test('only valid revisions reach the listener', () => {
  for (const data of ['<html>', '{}', '{"revision":0}']) getLastSocket().onmessage?.({ data });

  expect(listener.onRevision.mock.calls).toEqual([[0]]);
});

test('close code 4401 reports a revoked session instead of reconnecting', () => {
  getLastSocket().close(4401);

  expect(listener.onUnauthorized).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('a lost connection is reopened within a second', () => {
  getLastSocket().close(1006);

  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

test('repeated failures raise the delay to between 30 and 60 seconds', () => {
  let delayMs = 0;
  for (let failureCount = 0; failureCount < 10; failureCount++) {
    const closedAtMs = Date.now();
    getLastSocket().close(1006);
    jest.runAllTimers();
    delayMs = Date.now() - closedAtMs;
  }

  expect(delayMs).toBeGreaterThanOrEqual(30_000);
  expect(delayMs).toBeLessThanOrEqual(60_000);
});

test('unsubscribing closes the socket for good', () => {
  unsubscribe();

  expect(getLastSocket().close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('unsubscribing cancels a pending reconnection', () => {
  getLastSocket().close(1006);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
