import type { ClientMessage } from '../../src/services/api/types';
import type { Socket, SocketListener, Transport } from '../../src/types/services';
import { FakeAccounts } from './FakeAccounts';
import { FakeLiveConnection } from './FakeLiveConnection';
import { FakeRefusal, type ServerErrorCode } from './FakeRefusal';
import { answerRequest, type FakeRequest } from './routes';
import { SCRIPT_LINES } from './script';

const ABNORMAL_CLOSURE = 1006;
const TOKEN_REJECTED = 4401;

async function parseRequest(request: Request): Promise<FakeRequest> {
  const text = await request.text();
  const isJson = request.headers.get('Content-Type')?.includes('json') && text !== '';
  return {
    route: `${request.method} ${new URL(request.url).pathname}`,
    accessToken: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    body: isJson ? JSON.parse(text) : Object.fromEntries(new URLSearchParams(text)),
  };
}

function createJsonResponse(body: object, status: number): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted.'));
    });
  });
}

/** An in-memory server that replays a script, and can be set to delay, disconnect or refuse. */
export class FakeServer implements Transport {
  readonly baseUrl = 'https://fake-server.invalid';
  readonly accounts = new FakeAccounts();
  /** Every HTTP request and socket message that arrived, in order. */
  readonly requests: FakeRequest[] = [];
  readonly liveMessages: ClientMessage[] = [];
  script = SCRIPT_LINES;
  /** How long the opening of a socket, and each message that the app sends on it, is delayed. */
  liveDelayMs = 0;

  private isReachable = true;
  private liveRefusal: { code: number; reason: string } | null = null;
  private readonly refusalsByRoute = new Map<string, FakeRefusal>();
  private readonly delaysByRoute = new Map<string, number>();
  private readonly socketClosers = new Set<(code: number, reason: string) => void>();

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.disconnectSockets();
  }

  delayRoute(route: string, delayMs: number): void {
    this.delaysByRoute.set(route, delayMs);
  }

  refuseRoute(route: string, status = 502, code: ServerErrorCode = 'processor_unavailable'): void {
    this.refusalsByRoute.set(route, new FakeRefusal(status, code));
  }

  restoreRoute(route: string): void {
    this.delaysByRoute.delete(route);
    this.refusalsByRoute.delete(route);
  }

  /** Closes the open sockets with `code`, and each new one until `restoreSockets`. */
  refuseSockets(code: number, reason = ''): void {
    this.liveRefusal = { code, reason };
    this.disconnectSockets(code, reason);
  }

  restoreSockets(): void {
    this.liveRefusal = null;
  }

  disconnectSockets(code = ABNORMAL_CLOSURE, reason = ''): void {
    this.socketClosers.forEach((closeSocket) => closeSocket(code, reason));
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly fetch = async (httpRequest: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const request = await parseRequest(httpRequest);
    this.requests.push(request);
    const delayMs = this.delaysByRoute.get(request.route);
    if (delayMs) await waitUnlessAborted(delayMs, httpRequest.signal);
    try {
      const refusal = this.refusalsByRoute.get(request.route);
      if (refusal) throw refusal;
      const body = answerRequest(request, this.accounts, this.script);
      return body ? createJsonResponse(body, 200) : new Response(null, { status: 204 });
    } catch (error) {
      if (!(error instanceof FakeRefusal)) throw error;
      return createJsonResponse({ code: error.code, detail: error.message }, error.status);
    }
  };

  readonly openLiveSocket = (accessToken: string, listener: SocketListener): Socket => {
    const runIfOpen = (action: () => void): void => {
      if (this.socketClosers.has(closeSocket)) action();
    };
    const deliver = (action: () => void): void => {
      if (this.liveDelayMs > 0) setTimeout(() => runIfOpen(action), this.liveDelayMs);
      else void Promise.resolve().then(() => runIfOpen(action));
    };
    const closeSocket = (code: number, reason = ''): void =>
      runIfOpen(() => {
        this.socketClosers.delete(closeSocket);
        connection.dispose();
        void Promise.resolve().then(() => listener.onClose(code, reason));
      });
    const connection = new FakeLiveConnection(() => this.script, {
      send: (message) => listener.onMessage(JSON.stringify(message)),
      close: closeSocket,
    });
    this.socketClosers.add(closeSocket);

    deliver(() => {
      if (!this.isReachable) return closeSocket(ABNORMAL_CLOSURE);
      listener.onOpen();
      if (!this.accounts.isAccessTokenValid(accessToken)) closeSocket(TOKEN_REJECTED);
      else if (this.liveRefusal) closeSocket(this.liveRefusal.code, this.liveRefusal.reason);
    });

    return {
      send: (data) =>
        deliver(() => {
          const message: ClientMessage = JSON.parse(data);
          this.liveMessages.push(message);
          connection.receive(message);
        }),
      close: () => closeSocket(1005),
    };
  };
}
