import { useSyncExternalStore, type ComponentType } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../../src/App';
import { initializeApp } from '../../src/store/app/thunks';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { suspendLiveMeetings } from '../../src/store/live/teardown';
import { createFakeServices } from '../../test/createFakeServices';
import { seedAccount, seedReaderLang } from '../../test/seedAccount';
import { scaleText } from './scaleText';
import type { SceneControls } from './SceneControls';

const SILENCE_INTERVAL_MS = 2000;

/** A root that mounts the app, on fakes only, when a script calls `window.scene.mountApp`. */
export function createSceneRoot(): ComponentType {
  let store: AppStore | null = null;
  let onChange = (): void => undefined;

  const controls: SceneControls = {
    services: createFakeServices(),
    isMicrophoneStalled: false,
    async resetServices(readerLang, seed) {
      const previousStore = store;
      store = null;
      onChange();
      await previousStore?.dispatch(suspendLiveMeetings());
      controls.isMicrophoneStalled = false;
      controls.services = createFakeServices();
      await seedReaderLang(controls.services, readerLang);
      if (!seed) return;
      await seedAccount(controls.services, { ...seed, profile: { readerLang, ...seed.profile } });
    },
    mountApp() {
      store = createAppStore(controls.services);
      void store.dispatch(initializeApp());
      onChange();
    },
    setFontScale(fontScale) {
      Dimensions.get('window').fontScale = fontScale;
      scaleText(fontScale);
    },
  };
  window.scene = controls;

  // Without any audio, the app's watchdog would pause a live scene.
  setInterval(() => {
    if (controls.isMicrophoneStalled) return;
    controls.services.microphone.emitAudio({ samples: new Int16Array(1), sampleRate: 16_000 });
  }, SILENCE_INTERVAL_MS);

  const subscribe = (listener: () => void): (() => void) => {
    onChange = listener;
    return () => undefined;
  };

  return function SceneRoot() {
    const currentStore = useSyncExternalStore(subscribe, () => store);
    return currentStore && <App services={controls.services} store={currentStore} />;
  };
}
