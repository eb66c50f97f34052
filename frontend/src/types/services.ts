/** What the app needs from the phone. An entry point passes an implementation to `<App>`. */

import type { HostInstance } from 'react-native';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the repositories use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the socket never opened. */
  onClose(code: number, reason: string): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Transport {
  /** The server's HTTP address, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  openLiveSocket(accessToken: string, listener: SocketListener): Socket;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Mono audio of any length, at whichever rate the device chose. */
export interface CapturedAudio {
  samples: Int16Array;
  sampleRate: number;
}

export interface Microphone {
  /** Shows the system prompt if it may still be shown. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  startCapture(onAudio: (audio: CapturedAudio) => void): Promise<void>;
  stopCapture(): Promise<void>;
}

export type RecordingEvent = 'interruptionBegan' | 'interruptionEnded' | 'routeChanged';

export interface RecordingNotification {
  channelName: string;
  title: string;
  body: string;
}

/** Keeps capture and timers running while the screen is locked. */
export interface RecordingSession {
  /** Calling it again while the session runs replaces the notification's text. */
  startSession(notification: RecordingNotification): Promise<void>;
  stopSession(): Promise<void>;
  subscribe(listener: (event: RecordingEvent) => void): Unsubscribe;
}

export interface PlanStatus {
  isActive: boolean;
  /** ISO date; null where the store reports none (Google Play). */
  expiresAt: string | null;
}

export interface PlanOffer {
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: 'week' | 'month' | 'year';
}

export type PurchaseResult =
  { outcome: 'purchased'; status: PlanStatus } | { outcome: 'pending' } | { outcome: 'cancelled' };

/** Every method rejects when the store cannot be reached. */
export interface BillingService {
  getOffer(): Promise<PlanOffer>;
  getStatus(): Promise<PlanStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PlanStatus>;
  /** The store's page for changing or cancelling the subscription. */
  managementUrl: string;
}

export interface PlatformSignIn {
  provider: 'apple' | 'google';
  /** Resolves to null when the user cancels. */
  requestIdentityToken(): Promise<string | null>;
}

export interface ExportFile {
  uid: string;
  meetingId: string;
  fileName: string;
  content: string;
}

export interface Sharing {
  /** Writes the file and opens the system share sheet. */
  shareMarkdownFile(file: ExportFile): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  deleteMeetingExports(uid: string, meetingId: string): Promise<void>;
  deleteAccountExports(uid: string): Promise<void>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Device {
  createUuid(): string;
  playHaptic(kind: HapticKind): void;
  /** A vibration that is noticed with the phone on the table or the screen locked. */
  vibrate(): void;
  /** Queues `text` for the screen reader. */
  announce(text: string): void;
  focusScreenReader(view: HostInstance): void;
  keepScreenAwake(): Unsubscribe;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface LegalLinks {
  termsUrl: string;
  privacyUrl: string;
}

export interface Services {
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  transport: Transport;
  network: Network;
  microphone: Microphone;
  recordingSession: RecordingSession;
  billing: BillingService;
  platformSignIn: PlatformSignIn;
  sharing: Sharing;
  device: Device;
  legalLinks: LegalLinks;
}
