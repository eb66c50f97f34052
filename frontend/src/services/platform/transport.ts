import type { Transport } from '../../types/services';

export type CreateWebSocket = (url: string, accessToken: string) => WebSocket;

/** React Native's constructor has a third parameter that the DOM typings lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createBearerWebSocket(url: string, accessToken: string): WebSocket {
  const NativeWebSocket = WebSocket as unknown as NativeWebSocketConstructor;
  return new NativeWebSocket(url, null, { headers: { Authorization: `Bearer ${accessToken}` } });
}

export function createTransport(serverUrl: string, createWebSocket: CreateWebSocket): Transport {
  const baseUrl = new URL(serverUrl).href.replace(/\/+$/, '');
  const liveUrl = `${baseUrl.replace(/^http/, 'ws')}/live`;

  return {
    baseUrl,
    fetch: (request) => fetch(request),
    openLiveSocket(accessToken, listener) {
      const webSocket = createWebSocket(liveUrl, accessToken);
      webSocket.onopen = () => listener.onOpen();
      webSocket.onmessage = (event) => listener.onMessage(event.data);
      webSocket.onclose = (event) => listener.onClose(event.code, event.reason);
      return {
        send: (data) => webSocket.send(data),
        close() {
          // On Android, React Native ignores `close()` during the handshake and opens the socket.
          webSocket.onopen = () => webSocket.close();
          webSocket.close();
        },
      };
    },
  };
}
