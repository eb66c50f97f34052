import { Platform } from 'react-native';

import { createDevice } from '../src/services/platform/device';
import { createKeyValueStore } from '../src/services/platform/keyValueStore';
import { createMicrophone } from '../src/services/platform/microphone';
import { createNetwork } from '../src/services/platform/network';
import { createSharing } from '../src/services/platform/sharing';
import { createTokenStore } from '../src/services/platform/tokenStore';
import { createBearerWebSocket, createTransport } from '../src/services/platform/transport';
import type { Services } from '../src/types/services';
import { FakeBillingService } from '../test/FakeBillingService';
import { FakePlatformSignIn } from '../test/FakePlatformSignIn';
import { createBrowserMicrophone } from './browser/browserMicrophone';
import { createBrowserNetwork } from './browser/browserNetwork';
import { createBrowserSharing } from './browser/browserSharing';
import { createBrowserTokenStore } from './browser/browserTokenStore';
import { createDevPlatformSignIn } from './fakes/devPlatformSignIn';
import { FakeRecordingSession } from './fakes/FakeRecordingSession';
import { FakeServer } from './fakeServer/FakeServer';
import { DEV_LEGAL_LINKS } from './legalLinks';
import { SERVER_URL, USES_FAKE_SERVER } from './serverUrl';

type HostServices = Pick<
  Services,
  'tokenStore' | 'transport' | 'network' | 'microphone' | 'sharing' | 'device'
>;

function createPhoneServices(): HostServices {
  return {
    tokenStore: createTokenStore(),
    transport: createTransport(SERVER_URL, createBearerWebSocket),
    network: createNetwork(),
    microphone: createMicrophone(),
    sharing: createSharing(),
    device: createDevice(),
  };
}

function createBrowserServices(): HostServices {
  return {
    tokenStore: createBrowserTokenStore(),
    // A browser cannot set a socket's headers, so the token goes as a subprotocol.
    transport: createTransport(SERVER_URL, (url, token) => new WebSocket(url, ['bearer', token])),
    network: createBrowserNetwork(),
    microphone: createBrowserMicrophone(),
    sharing: createBrowserSharing(),
    device: {
      ...createDevice(),
      announce: () => undefined,
      focusScreenReader: () => undefined,
      openSystemSettings: async () => alert("Allow the microphone in the browser's site settings."),
    },
  };
}

/** Neither a browser nor Expo Go has the local native modules, so both get fakes for those. */
export function createDevServices(): Services {
  const services: Services = {
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    keyValueStore: createKeyValueStore(),
    recordingSession: new FakeRecordingSession(),
    billing: new FakeBillingService(),
    platformSignIn: createDevPlatformSignIn(SERVER_URL),
    legalLinks: DEV_LEGAL_LINKS,
  };
  if (!USES_FAKE_SERVER) return services;
  return { ...services, transport: new FakeServer(), platformSignIn: new FakePlatformSignIn() };
}
