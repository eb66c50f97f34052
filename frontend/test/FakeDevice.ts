import type { Device, HapticKind, Unsubscribe } from '../src/types/services';

export class FakeDevice implements Device {
  readonly haptics: HapticKind[] = [];
  readonly announcements: string[] = [];
  readonly openedUrls: string[] = [];
  vibrationCount = 0;
  keepAwakeCount = 0;
  settingsOpenCount = 0;
  private uuidCount = 0;
  private readonly foregroundListeners = new Set<() => void>();

  createUuid(): string {
    this.uuidCount += 1;
    return `00000000-0000-4000-8000-${String(this.uuidCount).padStart(12, '0')}`;
  }

  playHaptic(kind: HapticKind): void {
    this.haptics.push(kind);
  }

  vibrate(): void {
    this.vibrationCount += 1;
  }

  announce(text: string): void {
    this.announcements.push(text);
  }

  focusScreenReader(): void {}

  keepScreenAwake(): Unsubscribe {
    this.keepAwakeCount += 1;
    return () => {
      this.keepAwakeCount -= 1;
    };
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  emitForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }
}
