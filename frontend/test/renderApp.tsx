import { act, render } from '@testing-library/react-native';

import { App } from '../src/App';
import { initializeApp } from '../src/store/app/thunks';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { suspendLiveMeetings } from '../src/store/live/teardown';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { seedAccount, type AccountSeed } from './seedAccount';

export interface RenderedApp {
  services: FakeServices;
  store: AppStore;
  /** Closes the app and launches it again on the same phone. */
  restartApp(): Promise<RenderedApp>;
}

let closeApp: (() => Promise<void>) | null = null;

afterEach(() => closeApp?.());

/** Launches the app on whatever `services` have stored; new fakes start signed out. */
export async function renderApp(services = createFakeServices()): Promise<RenderedApp> {
  const store = createAppStore(services);
  await store.dispatch(initializeApp());
  const { unmount } = await render(<App services={services} store={store} />);

  closeApp = async () => {
    closeApp = null;
    await unmount();
    await act(() => store.dispatch(suspendLiveMeetings()));
  };

  return {
    services,
    store,
    async restartApp() {
      await closeApp?.();
      return renderApp(services);
    },
  };
}

export async function renderSignedInApp(
  seed: AccountSeed = {},
  services = createFakeServices(),
): Promise<RenderedApp> {
  await seedAccount(services, seed);
  return renderApp(services);
}
