import { SERVER_SILENCE_TIMEOUT_MS, SOCKET_OPEN_TIMEOUT_MS } from '../../config/live';
import type { Network, Socket, Transport, Unsubscribe } from '../../types/services';
import type { ClientMessage, ServerMessage } from '../api/types';
import { Backoff } from './Backoff';
import { CloseCode } from './closeCodes';
import { Timer } from './Timer';

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  refreshAccessToken(): Promise<string>;
}

export interface ConnectionDependencies {
  transport: Pick<Transport, 'openLiveSocket'>;
  network: Network;
  tokens: AccessTokenSource;
}

export interface ConnectionListener {
  onOpen(sendMessage: (message: ClientMessage) => void): void;
  onMessage(message: ServerMessage): void;
  /** A socket was lost, or an attempt to open one failed. */
  onClose(code: number, reason: string): void;
}

interface Attempt {
  socket: Socket | null;
  hasResponded: boolean;
}

/** Keeps one socket open until `stop`, and replaces it whenever it closes or falls silent. */
export class LiveConnection {
  readonly backoff = new Backoff();
  /** Times the reconnect delay between attempts, and the server's silence during one. */
  private readonly timer = new Timer();
  /** Null between attempts. The events of any other attempt are ignored. */
  private attempt: Attempt | null = null;
  private isTokenRejected = false;
  private isOnline = true;
  private isStopped = false;
  private unsubscribeFromNetwork: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: ConnectionDependencies,
    private readonly listener: ConnectionListener,
  ) {}

  /** An open socket proves nothing, because the server accepts a socket before it refuses it. */
  get isResponding(): boolean {
    return this.attempt?.hasResponded ?? false;
  }

  start(): void {
    void this.connect();
    this.unsubscribeFromNetwork = this.dependencies.network.subscribe((isOnline) =>
      this.handleNetworkChange(isOnline),
    );
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFromNetwork?.();
    this.abandonAttempt();
  }

  private async connect(): Promise<void> {
    this.timer.cancel();
    const attempt: Attempt = { socket: null, hasResponded: false };
    this.attempt = attempt;
    try {
      const accessToken = await this.fetchAccessToken();
      if (this.attempt === attempt) this.openSocket(attempt, accessToken);
    } catch {
      if (this.attempt === attempt) this.disconnect();
    }
  }

  private async fetchAccessToken(): Promise<string> {
    const { tokens } = this.dependencies;
    if (!this.isTokenRejected) return tokens.getAccessToken();
    const accessToken = await tokens.refreshAccessToken();
    this.isTokenRejected = false;
    return accessToken;
  }

  private openSocket(attempt: Attempt, accessToken: string): void {
    this.timer.schedule(SOCKET_OPEN_TIMEOUT_MS, () => this.disconnect());
    attempt.socket = this.dependencies.transport.openLiveSocket(accessToken, {
      onOpen: () => {
        if (this.attempt !== attempt) return;
        this.restartSilenceTimeout();
        this.listener.onOpen((message) => attempt.socket?.send(JSON.stringify(message)));
      },
      onMessage: (data) => {
        if (this.attempt !== attempt) return;
        const message = parseMessage(data);
        // A skipped message could be a final, which the next ack would then lose.
        if (message === null) return this.disconnect();
        attempt.hasResponded = true;
        this.restartSilenceTimeout();
        this.listener.onMessage(message);
      },
      onClose: (code, reason) => {
        if (this.attempt === attempt) this.disconnect(code, reason);
      },
    });
  }

  private restartSilenceTimeout(): void {
    this.timer.schedule(SERVER_SILENCE_TIMEOUT_MS, () => this.disconnect());
  }

  private disconnect(code: number = CloseCode.abnormal, reason = ''): void {
    this.abandonAttempt();
    if (code === CloseCode.tokenRejected) this.isTokenRejected = true;
    this.timer.schedule(this.backoff.takeDelayMs(code), () => void this.connect());
    this.listener.onClose(code, reason);
  }

  private abandonAttempt(): void {
    const socket = this.attempt?.socket;
    this.attempt = null;
    this.timer.cancel();
    socket?.close();
  }

  /** Attempts continue while offline, because the system can miss the network's return. */
  private handleNetworkChange(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    if (isOnline && this.isResponding) return;
    if (this.attempt) this.disconnect();
    // The listener can stop the connection when it is told of the close.
    if (isOnline && !this.isStopped) {
      this.backoff.reset();
      void this.connect();
    }
  }
}

function parseMessage(data: string): ServerMessage | null {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}
