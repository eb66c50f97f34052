import type { ClientMessage, ServerMessage } from '../../src/services/api/types';
import type { Socket, SocketListener } from '../../src/types/services';

export type LinkMessage = ClientMessage | ServerMessage;

/** Drops the connection at the first message that matches. */
export interface DropRule {
  matches(message: LinkMessage): boolean;
  /** Whether that message still arrives. */
  isDelivered: boolean;
}

/** One direction of a socket. It delivers in order, and can hold its events back. */
class Channel {
  private heldEvents: (() => void)[] | null = null;

  deliverEvent(event: () => void): void {
    if (this.heldEvents) this.heldEvents.push(event);
    else event();
  }

  hold(): void {
    this.heldEvents ??= [];
  }

  /** Delivers the oldest held event, and goes on holding. */
  releaseOne(): void {
    this.heldEvents?.shift()?.();
  }

  releaseAll(): void {
    while (this.heldEvents?.length) this.releaseOne();
    this.heldEvents = null;
  }
}

/** Relays between the app and a real socket. */
export class FaultySocket implements Socket {
  readonly uplink = new Channel();
  readonly downlink = new Channel();
  /** The code that the server closed with, if it did. */
  closeCode: number | null = null;
  private readonly serverSocket: Socket;
  private hasResponded = false;
  private isClosedForApp = false;

  constructor(
    openServerSocket: (listener: SocketListener) => Socket,
    private readonly appListener: SocketListener,
    private readonly takeDropRule: (message: LinkMessage) => DropRule | null,
  ) {
    this.serverSocket = openServerSocket({
      onOpen: () => appListener.onOpen(),
      onMessage: (data) =>
        this.downlink.deliverEvent(() => {
          this.hasResponded = true;
          this.relayMessage(data, () => appListener.onMessage(data));
        }),
      onClose: (code, reason) => {
        this.closeCode = code;
        this.downlink.deliverEvent(() => this.closeForApp(code, reason));
      },
    });
  }

  get isWorking(): boolean {
    return this.hasResponded && !this.isClosedForApp;
  }

  send(data: string): void {
    this.uplink.deliverEvent(() => this.relayMessage(data, () => this.serverSocket.send(data)));
  }

  /** While the uplink is held, the server does not learn of it: its socket is half-open. */
  close(): void {
    this.isClosedForApp = true;
    this.uplink.deliverEvent(() => this.serverSocket.close());
  }

  drop(): void {
    this.serverSocket.close();
    this.closeForApp(1006, '');
  }

  private closeForApp(code: number, reason: string): void {
    if (this.isClosedForApp) return;
    this.isClosedForApp = true;
    setImmediate(() => this.appListener.onClose(code, reason));
  }

  private relayMessage(data: string, deliver: () => void): void {
    if (this.isClosedForApp) return;
    const rule = this.takeDropRule(JSON.parse(data));
    if (!rule || rule.isDelivered) deliver();
    if (rule) this.drop();
  }
}
