import { TEST_LOGIN } from '../../../dev/testLogin';
import { initializeApp } from '../app/thunks';
import { deleteAccount } from '../auth/deletion';
import { signIn, signOut, signUp } from '../auth/thunks';
import { createAppStore } from '../createAppStore';
import { exportMeeting } from '../export/thunks';
import { startMeeting } from '../live/thunks';
import { selectMeetings } from '../meetings/selectors';
import { setReaderLang } from '../profile/thunks';
import {
  advanceTime,
  findKeys,
  killAfterWrites,
  launchSignedIn,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  seedMeeting,
  type TestStore,
} from './testStore';

const HOUR_MS = 60 * 60 * 1000;
const OTHER_LOGIN = { email: 'other@example.com', password: 'other-password' };

/** The deletion times out without the server having carried it out. */
async function timeOutDeletion(store: TestStore): Promise<void> {
  store.services.transport.delayRoute('DELETE /account', 60_000);
  void store.dispatch(deleteAccount()).catch(() => undefined);
  await advanceTime(15_000);
  store.services.transport.restoreRoute('DELETE /account');
}

async function launchWithLostResponse(): Promise<TestStore> {
  const store = await launchWithMeeting();
  await timeOutDeletion(store);
  store.services.transport.accounts.deleteAccount(TEST_LOGIN.email);
  return store;
}

test('removes every record, token and exported file', async () => {
  const store = await launchWithMeeting();
  const { keyValueStore, tokenStore, sharing } = store.services;
  await store.dispatch(setReaderLang('vi'));
  await store.dispatch(exportMeeting({ meetingId: MEETING_ID, summaryLang: 'en' }));

  await store.dispatch(deleteAccount());

  expect([keyValueStore.values.size, tokenStore.tokens, sharing.files]).toEqual([0, null, []]);
});

test('signs out without an expiry notice', async () => {
  const store = await launchSignedIn();

  await store.dispatch(deleteAccount());

  expect(store.getState().auth).toMatchObject({ status: 'signedOut', isSessionExpired: false });
});

test('deletes nothing if the server is unreachable', async () => {
  const store = await launchWithMeeting();
  const { keyValueStore, network } = store.services;
  const expected = Object.fromEntries(keyValueStore.values);
  network.setOnline(false);

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'no_connection' });
  expect(Object.fromEntries(keyValueStore.values)).toMatchObject(expected);
});

test('keeps the meetings if the session had already expired', async () => {
  const store = await launchWithMeeting();
  store.services.transport.accounts.revokeTokens(TEST_LOGIN.email);

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'invalid_token' });
  await advanceTime();
  await store.dispatch(signIn(TEST_LOGIN));

  expect(selectMeetings(store.getState())).toHaveLength(1);
});

test('keeps the meetings of another account', async () => {
  const store = await launchWithMeeting();
  await store.dispatch(signOut());
  await store.dispatch(signUp(OTHER_LOGIN));

  await store.dispatch(deleteAccount());
  await store.dispatch(signIn(TEST_LOGIN));

  expect(selectMeetings(store.getState())).toHaveLength(1);
});

test('a running recording leaves no audio behind', async () => {
  const store = await launchSignedIn();
  store.services.transport.refuseSockets(1013);
  await store.dispatch(startMeeting({ title: 'Call', sourceLang: 'en', targetLang: 'vi' }));
  store.services.microphone.emitSentence();

  await store.dispatch(deleteAccount());
  await advanceTime(10_000);

  expect(store.services.keyValueStore.values.size).toBe(0);
});

test('works on a full disk', async () => {
  const store = await launchWithMeeting();
  store.services.keyValueStore.isFull = true;

  await store.dispatch(deleteAccount());

  expect(store.services.keyValueStore.values.size).toBe(0);
});

test.each([1, 2, 3, 4, 5, 6])(
  'the next launch completes a deletion killed after %d writes',
  async (writeCount) => {
    const services = await seedMeeting();
    services.billing.state = 'failing';
    const killedStore = createAppStore(killAfterWrites(services, writeCount));
    await killedStore.dispatch(initializeApp());
    void killedStore.dispatch(deleteAccount());
    await advanceTime();

    await launchStore(services);

    expect([services.keyValueStore.values.size, services.tokenStore.tokens]).toEqual([0, null]);
  },
);

test('the next launch deletes exported files that could not be deleted', async () => {
  const store = await launchWithMeeting();
  const { sharing } = store.services;
  await store.dispatch(exportMeeting({ meetingId: MEETING_ID, summaryLang: 'en' }));
  jest.spyOn(sharing, 'deleteAccountExports').mockRejectedValueOnce(new Error('I/O error'));
  await store.dispatch(deleteAccount());

  await launchStore(store.services);

  expect(sharing.files).toEqual([]);
});

test('keeps the meetings of an account that this phone did not ask to delete', async () => {
  const services = await seedMeeting();
  services.transport.accounts.deleteAccount(TEST_LOGIN.email);

  await launchStore(services);

  expect(findKeys(services, MEETING_ID)).not.toEqual([]);
});

describe('after a lost response', () => {
  test.each<[string, (store: TestStore) => unknown]>([
    ['a second attempt', (store) => store.dispatch(deleteAccount())],
    ['the next launch', ({ services }) => launchStore(services)],
    ['a return to the foreground', ({ services }) => services.device.emitForeground()],
    [
      'a reconnection',
      ({ services }) => {
        services.network.setOnline(false);
        services.network.setOnline(true);
      },
    ],
  ])('%s completes the deletion', async (_description, trigger) => {
    const store = await launchWithLostResponse();
    const { keyValueStore, tokenStore } = store.services;

    await trigger(store);
    await advanceTime();

    expect([keyValueStore.values.size, tokenStore.tokens]).toEqual([0, null]);
  });

  test('a late launch without a connection keeps the request', async () => {
    const { services } = await launchWithLostResponse();
    services.transport.setReachable(false);
    await advanceTime(HOUR_MS);

    await launchStore(services);

    expect(findKeys(services, 'deletionRequest')).toHaveLength(1);
  });

  test('the wipe leaves another account signed in', async () => {
    const store = await launchWithLostResponse();
    await store.dispatch(signOut());
    await store.dispatch(signUp(OTHER_LOGIN));

    store.services.device.emitForeground();
    await advanceTime();

    expect(findKeys(store.services, MEETING_ID)).toEqual([]);
    expect((await launchStore(store.services)).getState().auth.status).toBe('signedIn');
  });
});

describe('after a request that the server did not carry out', () => {
  test('a password reset is not taken for the deletion', async () => {
    const store = await launchWithMeeting();
    await timeOutDeletion(store);
    store.services.transport.accounts.revokeTokens(TEST_LOGIN.email);

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'invalid_token' });
    await launchStore(store.services);

    expect(findKeys(store.services, MEETING_ID)).not.toEqual([]);
  });

  test.each([
    [0, 1],
    [HOUR_MS, 0],
  ])('a launch after %d ms leaves %d stored requests', async (delayMs, expectedCount) => {
    const store = await launchWithMeeting();
    await timeOutDeletion(store);
    await advanceTime(delayMs);

    await launchStore(store.services);

    expect(findKeys(store.services, 'deletionRequest')).toHaveLength(expectedCount);
  });
});
