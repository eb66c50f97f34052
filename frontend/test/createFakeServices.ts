import { FakeRecordingSession } from '../dev/fakes/FakeRecordingSession';
import { FakeServer } from '../dev/fakeServer/FakeServer';
import { DEV_LEGAL_LINKS } from '../dev/legalLinks';
import type { Services } from '../src/types/services';
import { FakeBillingService } from './FakeBillingService';
import { FakeDevice } from './FakeDevice';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeMicrophone } from './FakeMicrophone';
import { FakeNetwork } from './FakeNetwork';
import { FakePlatformSignIn } from './FakePlatformSignIn';
import { FakeSharing } from './FakeSharing';
import { FakeTokenStore } from './FakeTokenStore';

export interface FakeServices extends Services {
  keyValueStore: FakeKeyValueStore;
  tokenStore: FakeTokenStore;
  transport: FakeServer;
  network: FakeNetwork;
  microphone: FakeMicrophone;
  recordingSession: FakeRecordingSession;
  billing: FakeBillingService;
  platformSignIn: FakePlatformSignIn;
  sharing: FakeSharing;
  device: FakeDevice;
}

export function createFakeServices(): FakeServices {
  const server = new FakeServer();
  return {
    keyValueStore: new FakeKeyValueStore(),
    tokenStore: new FakeTokenStore(),
    transport: server,
    network: new FakeNetwork(server),
    microphone: new FakeMicrophone(),
    recordingSession: new FakeRecordingSession(),
    billing: new FakeBillingService(),
    platformSignIn: new FakePlatformSignIn(),
    sharing: new FakeSharing(),
    device: new FakeDevice(),
    legalLinks: DEV_LEGAL_LINKS,
  };
}
