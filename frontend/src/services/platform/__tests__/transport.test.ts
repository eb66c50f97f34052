import { createBearerWebSocket, createTransport } from '../transport';

function openSocket(serverUrl = 'https://api.example.com') {
  const webSocket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  const createWebSocket = jest.fn(() => webSocket);
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = createTransport(serverUrl, createWebSocket).openLiveSocket('token', listener);
  return { webSocket, createWebSocket, listener, socket };
}

afterEach(() => jest.restoreAllMocks());

test('removes a trailing slash from the base URL', () => {
  expect(createTransport('https://api.example.com/', jest.fn()).baseUrl).toBe(
    'https://api.example.com',
  );
});

test.each([
  ['https://api.example.com', 'wss://api.example.com/live'],
  ['https://example.com/tolka/', 'wss://example.com/tolka/live'],
  ['HTTPS://api.example.com', 'wss://api.example.com/live'],
  ['http://127.0.0.1:8000', 'ws://127.0.0.1:8000/live'],
])('opens the live socket of %s at %s', (serverUrl, expectedUrl) => {
  expect(openSocket(serverUrl).createWebSocket).toHaveBeenCalledWith(expectedUrl, 'token');
});

test('forwards socket events to the listener', () => {
  const { webSocket, listener } = openSocket();

  webSocket.onopen?.({} as Event);
  webSocket.onmessage?.({ data: '{"type":"ack"}' } as MessageEvent);
  webSocket.onclose?.({ code: 4401, reason: 'invalid_token' } as CloseEvent);

  expect(listener.onOpen).toHaveBeenCalledTimes(1);
  expect(listener.onMessage).toHaveBeenCalledWith('{"type":"ack"}');
  expect(listener.onClose).toHaveBeenCalledWith(4401, 'invalid_token');
});

test('forwards send and close to the socket', () => {
  const { webSocket, socket } = openSocket();

  socket.send('{"type":"end"}');
  socket.close();

  expect(webSocket.send).toHaveBeenCalledWith('{"type":"end"}');
  expect(webSocket.close).toHaveBeenCalledTimes(1);
});

test('closes a socket that opens after close was called', () => {
  const { webSocket, socket } = openSocket();
  socket.close();

  webSocket.onopen?.({} as Event);

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});

test('createBearerWebSocket sends the token as a header', () => {
  const constructor = jest.spyOn(globalThis, 'WebSocket').mockReturnValue({} as WebSocket);

  createBearerWebSocket('wss://api.example.com/live', 'token');

  expect(constructor).toHaveBeenCalledWith('wss://api.example.com/live', null, {
    headers: { Authorization: 'Bearer token' },
  });
});
