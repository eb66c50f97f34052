import type { FakeServer } from '../dev/fakeServer/FakeServer';
import type { Network, Unsubscribe } from '../src/types/services';

export class FakeNetwork implements Network {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly server: FakeServer) {}

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  /** False is airplane mode: the server becomes unreachable too. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.server.setReachable(isOnline);
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
