import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readReleaseSettings } from './src/config/releaseSettings';
import { createBilling } from './src/services/platform/billing';
import { createDevice } from './src/services/platform/device';
import { createKeyValueStore } from './src/services/platform/keyValueStore';
import { createMicrophone } from './src/services/platform/microphone';
import { createNetwork } from './src/services/platform/network';
import { createPlatformSignIn } from './src/services/platform/platformSignIn';
import {
  createRecordingSession,
  hasSilencedClient,
  registerRecordingTask,
} from './src/services/platform/recordingSession';
import { createSharing } from './src/services/platform/sharing';
import { createTokenStore } from './src/services/platform/tokenStore';
import { createBearerWebSocket, createTransport } from './src/services/platform/transport';
import { initializeApp } from './src/store/app/thunks';
import { createAppStore } from './src/store/createAppStore';
import type { Services } from './src/types/services';

const settings = readReleaseSettings();

const services: Services = {
  keyValueStore: createKeyValueStore(),
  tokenStore: createTokenStore(),
  transport: createTransport(settings.EXPO_PUBLIC_API_URL, createBearerWebSocket),
  network: createNetwork(),
  microphone: createMicrophone(hasSilencedClient),
  recordingSession: createRecordingSession(),
  billing: createBilling(settings.EXPO_PUBLIC_PLAN_PRODUCT_ID),
  platformSignIn: createPlatformSignIn(settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  sharing: createSharing(),
  device: createDevice(),
  legalLinks: {
    termsUrl: settings.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: settings.EXPO_PUBLIC_PRIVACY_URL,
  },
};

// The store is created outside React because Android recreates the root during a recording.
const store = createAppStore(services);
void store.dispatch(initializeApp());

registerRecordingTask();
registerRootComponent(() => createElement(App, { services, store }));
