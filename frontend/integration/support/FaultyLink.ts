import type { Socket, SocketListener, Transport } from '../../src/types/services';
import { type DropRule, FaultySocket, type LinkMessage } from './FaultySocket';

/** The network between one launch of the app and the server. */
export class FaultyLink implements Transport {
  readonly baseUrl: string;
  readonly sockets: FaultySocket[] = [];
  /** Cleared when it has been applied. */
  dropRule: DropRule | null = null;
  /** The server rejects this token, as it does an expired one, until the app refreshes it. */
  isTokenExpired = false;
  private isReachable = true;

  constructor(private readonly transport: Transport) {
    this.baseUrl = transport.baseUrl;
  }

  /** The socket on which the app is receiving messages, if any. */
  get workingSocket(): FaultySocket | undefined {
    return this.sockets.find((socket) => socket.isWorking);
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.sockets.forEach((socket) => socket.drop());
  }

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const response = await this.transport.fetch(request);
    if (request.url.endsWith('/auth/refresh') && response.ok) this.isTokenExpired = false;
    return response;
  };

  openLiveSocket(accessToken: string, listener: SocketListener): Socket {
    if (!this.isReachable) {
      setImmediate(() => listener.onClose(1006, ''));
      return { send: () => undefined, close: () => undefined };
    }
    const token = this.isTokenExpired ? 'expired' : accessToken;
    const socket = new FaultySocket(
      (serverListener) => this.transport.openLiveSocket(token, serverListener),
      listener,
      (message) => this.takeDropRule(message),
    );
    this.sockets.push(socket);
    return socket;
  }

  private takeDropRule(message: LinkMessage): DropRule | null {
    const rule = this.dropRule;
    if (!rule?.matches(message)) return null;
    this.dropRule = null;
    return rule;
  }
}
