import NodeWebSocket from 'ws';

import { createTransport } from '../../src/services/platform/transport';
import type { Transport } from '../../src/types/services';

/** The app's transport over the `ws` package. It refuses summaries, which need a Celery worker. */
export function createNodeTransport(serverUrl: string): Transport {
  const transport = createTransport(serverUrl, (url, accessToken) => {
    const webSocket = new NodeWebSocket(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
      // One message per event loop turn, as in React Native.
      allowSynchronousEvents: false,
    });
    // A close event follows every error.
    webSocket.on('error', () => undefined);
    return webSocket as unknown as WebSocket;
  });
  return {
    ...transport,
    fetch: async (request) =>
      request.url.endsWith('/summary')
        ? Response.json({ code: 'processor_unavailable' }, { status: 502 })
        : transport.fetch(request),
  };
}
