import type {
  RecordingEvent,
  RecordingNotification,
  Services,
  Unsubscribe,
} from '../../types/services';
import { AudioCapture, type CaptureListener } from './AudioCapture';

export interface RecorderListener extends CaptureListener {
  onInterruptionBegan(): void;
  onInterruptionEnded(): void;
}

/** The microphone and the background session of one meeting. The session lasts through pauses. */
export class Recorder {
  private readonly unsubscribeFromSession: Unsubscribe;
  /** Null while paused. */
  private capture: AudioCapture | null = null;

  constructor(
    private readonly services: Pick<Services, 'microphone' | 'recordingSession'>,
    private readonly listener: RecorderListener,
  ) {
    this.unsubscribeFromSession = services.recordingSession.subscribe((event) =>
      this.handleEvent(event),
    );
  }

  /** Never rejects: a failure goes to the listener. */
  async record(notification: RecordingNotification): Promise<void> {
    const capture = new AudioCapture(this.services.microphone, this.listener);
    this.capture = capture;
    try {
      await this.services.recordingSession.startSession(notification);
    } catch {
      // Without the session, Android would record silence once the screen locks.
      if (this.capture === capture) this.listener.onFailure();
      return;
    }
    await capture.start();
  }

  /** Passes the last chunk to the listener before it returns. */
  pause(notification: RecordingNotification): void {
    this.stopCapture();
    // A failure only leaves the previous text in the notification.
    this.services.recordingSession.startSession(notification).catch(() => undefined);
  }

  /** Passes the last chunk to the listener before it returns. */
  stop(): void {
    this.unsubscribeFromSession();
    this.stopCapture();
    // Stopping fails when the system has already ended the session.
    this.services.recordingSession.stopSession().catch(() => undefined);
  }

  private stopCapture(): void {
    this.capture?.stop();
    this.capture = null;
  }

  private handleEvent(event: RecordingEvent): void {
    if (event === 'interruptionBegan') this.listener.onInterruptionBegan();
    if (event === 'interruptionEnded') this.listener.onInterruptionEnded();
    if (event === 'routeChanged') void this.capture?.restart();
  }
}
