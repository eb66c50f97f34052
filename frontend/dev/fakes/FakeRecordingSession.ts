import type {
  RecordingEvent,
  RecordingNotification,
  RecordingSession,
  Unsubscribe,
} from '../../src/types/services';

export class FakeRecordingSession implements RecordingSession {
  /** The notification on screen; null while no session runs. */
  notification: RecordingNotification | null = null;
  private readonly listeners = new Set<(event: RecordingEvent) => void>();

  async startSession(notification: RecordingNotification): Promise<void> {
    this.notification = notification;
  }

  async stopSession(): Promise<void> {
    this.notification = null;
  }

  subscribe(listener: (event: RecordingEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(event: RecordingEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
