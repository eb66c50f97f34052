import type { Lang } from '../../src/types/language';
import type { FakeServices } from '../../test/createFakeServices';
import type { AccountSeed } from '../../test/seedAccount';

export interface SceneControls {
  services: FakeServices;
  isMicrophoneStalled: boolean;
  /** Unmounts the app and replaces the fakes. A null `seed` leaves the app signed out. */
  resetServices(readerLang: Lang, seed: AccountSeed | null): Promise<void>;
  mountApp(): void;
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    scene: SceneControls;
  }
}
