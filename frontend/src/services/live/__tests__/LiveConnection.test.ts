import { ManualTransport } from '../../../../test/ManualTransport';
import { LiveConnection } from '../LiveConnection';

const HEARTBEAT = { type: 'ack', seq: -1 } as const;

async function startConnection() {
  const transport = new ManualTransport();
  const network = { subscribe: jest.fn((_listener: (isOnline: boolean) => void) => jest.fn()) };
  const tokens = {
    getAccessToken: jest.fn().mockResolvedValue('current'),
    refreshAccessToken: jest.fn().mockResolvedValue('refreshed'),
  };
  const listener = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const connection = new LiveConnection({ transport, network, tokens }, listener);
  connection.start();
  await jest.advanceTimersByTimeAsync(0);
  const setOnline = network.subscribe.mock.calls[0]![0];
  return { connection, transport, tokens, listener, setOnline };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([1000, 1006, 1008, 1012, 1013, 4429])('reconnects after close code %i', async (code) => {
  const { transport } = await startConnection();
  transport.lastSocket.emitClose(code);
  await jest.advanceTimersByTimeAsync(500);
  expect(transport.sockets).toHaveLength(2);
});

it('replaces a socket after 5 s without a server message', async () => {
  const { transport } = await startConnection();
  transport.lastSocket.listener.onOpen();
  await jest.advanceTimersByTimeAsync(5_500);
  expect(transport.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('keeps a socket that sends heartbeats', async () => {
  const { transport } = await startConnection();
  transport.lastSocket.listener.onOpen();
  for (let count = 0; count < 5; count += 1) {
    await jest.advanceTimersByTimeAsync(4_900);
    transport.lastSocket.emitMessage(HEARTBEAT);
  }
  expect(transport.sockets).toHaveLength(1);
});

it('replaces a socket that does not open within 10 s', async () => {
  const { transport } = await startConnection();
  await jest.advanceTimersByTimeAsync(10_500);
  expect(transport.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('ignores the events of a replaced socket', async () => {
  const { transport, listener } = await startConnection();
  const oldSocket = transport.lastSocket;
  await jest.advanceTimersByTimeAsync(10_500);
  oldSocket.listener.onOpen();
  oldSocket.emitMessage(HEARTBEAT);
  oldSocket.emitClose();
  expect(listener.onOpen).not.toHaveBeenCalled();
  expect(listener.onMessage).not.toHaveBeenCalled();
  expect(transport.lastSocket.isClosed).toBe(false);
});

it('drops a socket that sends malformed JSON', async () => {
  const { transport } = await startConnection();
  transport.lastSocket.listener.onMessage('{"type":');
  expect(transport.lastSocket.isClosed).toBe(true);
});

it('refreshes the token after close code 4401', async () => {
  const { transport } = await startConnection();
  transport.lastSocket.emitClose(4401);
  await jest.advanceTimersByTimeAsync(500);
  expect(transport.lastSocket.accessToken).toBe('refreshed');
});

it('retries a refresh that failed', async () => {
  const { transport, tokens } = await startConnection();
  tokens.refreshAccessToken.mockRejectedValueOnce(new Error('no connection'));
  transport.lastSocket.emitClose(4401);
  await jest.advanceTimersByTimeAsync(1_500);
  expect(transport.lastSocket.accessToken).toBe('refreshed');
});

it('drops the socket as soon as the network is lost', async () => {
  const { listener, setOnline } = await startConnection();
  setOnline(false);
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

it('reconnects without a delay when the network returns', async () => {
  const { transport, setOnline } = await startConnection();
  setOnline(false);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(transport.sockets).toHaveLength(2);
});

it('reconnects even if the return of the network is never reported', async () => {
  const { transport, setOnline } = await startConnection();
  setOnline(false);
  await jest.advanceTimersByTimeAsync(500);
  expect(transport.sockets).toHaveLength(2);
});

it('opens no socket when stopped by the close that a network change causes', async () => {
  const { connection, transport, listener, setOnline } = await startConnection();
  setOnline(false);
  await jest.advanceTimersByTimeAsync(500);
  listener.onClose.mockImplementation(() => connection.stop());
  setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(transport.sockets).toHaveLength(2);
});

it('opens no socket when stopped while it waits for a token', async () => {
  const { connection, transport, tokens } = await startConnection();
  tokens.getAccessToken.mockImplementation(async () => connection.stop());
  transport.lastSocket.emitClose();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(transport.sockets).toHaveLength(1);
});
