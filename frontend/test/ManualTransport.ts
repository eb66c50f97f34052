import type { ClientMessage, ServerMessage } from '../src/services/api/types';
import type { Socket, SocketListener, Transport } from '../src/types/services';

/** A socket whose server side the test plays, one event at a time. */
export class ManualSocket implements Socket {
  readonly sentMessages: ClientMessage[] = [];
  isClosed = false;

  constructor(
    readonly accessToken: string,
    readonly listener: SocketListener,
  ) {}

  get sentSeqs(): number[] {
    return this.sentMessages.flatMap((message) => (message.type === 'audio' ? [message.seq] : []));
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.isClosed = true;
  }

  emitMessage(message: ServerMessage): void {
    this.listener.onMessage(JSON.stringify(message));
  }

  emitClose(code = 1006, reason = ''): void {
    this.listener.onClose(code, reason);
  }
}

export class ManualTransport implements Pick<Transport, 'openLiveSocket'> {
  readonly sockets: ManualSocket[] = [];

  get lastSocket(): ManualSocket {
    const socket = this.sockets.at(-1);
    if (!socket) throw new Error('No socket has been opened.');
    return socket;
  }

  openLiveSocket(accessToken: string, listener: SocketListener): Socket {
    this.sockets.push(new ManualSocket(accessToken, listener));
    return this.lastSocket;
  }
}
