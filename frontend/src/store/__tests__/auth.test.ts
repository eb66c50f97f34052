import { FAKE_RESET_CODE } from '../../../dev/fakeServer/FakeAccounts';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createFakeServices } from '../../../test/createFakeServices';
import { selectAuthStatus, selectIsSessionExpired } from '../auth/selectors';
import {
  requestResetCode,
  resetPassword,
  signIn,
  signInWithPlatform,
  signOut,
  signUp,
} from '../auth/thunks';
import { createAppStore } from '../createAppStore';
import { initializeApp } from '../app/thunks';
import { selectLiveMeetingId } from '../live/selectors';
import { pauseMeeting, startMeeting } from '../live/thunks';
import { selectMeetings, selectUnfinishedMeeting } from '../meetings/selectors';
import { selectGlossary, selectProfile } from '../profile/selectors';
import { saveGlossaryEntry, setReaderLang } from '../profile/thunks';
import { searchMeetings } from '../search/thunks';
import { requestSummaryInLang } from '../summaries/thunks';
import {
  advanceTime,
  killAfterWrites,
  launchSignedIn,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  seedServices,
  type TestStore,
} from './testStore';

const OTHER_LOGIN = { email: 'other@example.com', password: 'other-password' };

function getEmail(store: TestStore) {
  return selectProfile(store.getState())?.email;
}

describe('signing in', () => {
  test('a fresh install is signed out', async () => {
    expect(selectAuthStatus((await launchStore()).getState())).toBe('signedOut');
  });

  test('accepts an address with capitals and spaces', async () => {
    const store = await launchStore();

    await store.dispatch(signIn({ ...TEST_LOGIN, email: ' Demo@Example.com ' }));

    expect(getEmail(store)).toBe(TEST_LOGIN.email);
  });

  test('sends no request for invalid input', async () => {
    const store = await launchStore();

    await expect(store.dispatch(signUp({ ...OTHER_LOGIN, password: 'a' }))).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(store.services.transport.requests).toEqual([]);
  });

  test('stores no token in the key-value store', async () => {
    const store = await launchStore();

    await store.dispatch(signIn(TEST_LOGIN));

    expect([...store.services.keyValueStore.values.values()].join()).not.toMatch(/access|refresh/);
  });

  test('works on a full disk', async () => {
    const store = await launchStore();
    store.services.keyValueStore.isFull = true;

    await store.dispatch(signIn(TEST_LOGIN));

    expect(selectAuthStatus(store.getState())).toBe('signedIn');
  });

  test('platform sign-in opens the account of the identity token', async () => {
    const store = await launchStore();

    await store.dispatch(signInWithPlatform());

    expect(getEmail(store)).toBe('platform@example.com');
  });

  test('a cancelled platform sign-in is no error', async () => {
    const store = await launchStore();
    store.services.platformSignIn.identityToken = null;

    await store.dispatch(signInWithPlatform());

    expect(selectAuthStatus(store.getState())).toBe('signedOut');
  });

  test('the reset mail is requested in the language of the reader', async () => {
    const store = await launchStore();
    await store.dispatch(setReaderLang('vi'));

    await store.dispatch(requestResetCode(TEST_LOGIN.email));

    expect(store.services.transport.requests[0]?.body).toMatchObject({ lang: 'vi' });
  });

  test('a password reset signs in', async () => {
    const store = await launchStore();
    const reset = { email: TEST_LOGIN.email, password: 'new-password', code: FAKE_RESET_CODE };

    await store.dispatch(resetPassword(reset));

    expect(getEmail(store)).toBe(TEST_LOGIN.email);
  });
});

describe('launch', () => {
  test('restores the session offline', async () => {
    const store = await launchStore();
    await store.dispatch(signIn(TEST_LOGIN));
    store.services.network.setOnline(false);

    expect(getEmail(await launchStore(store.services))).toBe(TEST_LOGIN.email);
  });

  test('does not wait for store billing', async () => {
    const services = await seedServices();
    services.billing.delayMs = 60_000;

    expect(selectAuthStatus((await launchStore(services)).getState())).toBe('signedIn');
  });

  test('stays signed in while the keychain is unreadable', async () => {
    const services = await seedServices();
    jest.spyOn(services.tokenStore, 'loadTokens').mockRejectedValueOnce(new Error('locked'));

    expect(selectAuthStatus((await launchStore(services)).getState())).toBe('signedIn');
  });

  test('discards tokens that survived a reinstall', async () => {
    const services = await seedServices();
    services.keyValueStore.values.clear();

    await launchStore(services);

    expect(services.tokenStore.tokens).toBeNull();
  });

  test.each([0, 1, 2, 3])(
    'after a kill at write %d of a sign-in, the account matches the tokens',
    async (writeCount) => {
      const services = createFakeServices();
      const killedStore = createAppStore(killAfterWrites(services, writeCount));
      await killedStore.dispatch(initializeApp());
      void killedStore.dispatch(signIn(TEST_LOGIN));
      await advanceTime();

      const store = await launchStore(services);

      const isSignedIn = selectAuthStatus(store.getState()) === 'signedIn';
      expect(services.tokenStore.tokens !== null).toBe(isSignedIn);
    },
  );
});

describe('signing out', () => {
  test('revokes the refresh token', async () => {
    const store = await launchSignedIn();
    const refreshToken = store.services.tokenStore.tokens?.refreshToken;

    await store.dispatch(signOut());
    await advanceTime();

    const [request] = store.services.transport.getRequests('POST /auth/logout');
    expect(request?.body).toEqual({ refreshToken });
  });

  test('works offline and lasts across a restart', async () => {
    const store = await launchSignedIn();
    store.services.network.setOnline(false);

    await store.dispatch(signOut());

    expect(selectAuthStatus((await launchStore(store.services)).getState())).toBe('signedOut');
  });

  test('keeps the meetings for the next sign-in', async () => {
    const store = await launchWithMeeting();

    await store.dispatch(signOut());
    await store.dispatch(signIn(TEST_LOGIN));

    expect(selectMeetings(store.getState())).toHaveLength(1);
  });
});

describe('a second account', () => {
  async function switchAccount(store: TestStore) {
    await store.dispatch(signOut());
    await store.dispatch(signUp(OTHER_LOGIN));
  }

  test('sees no meeting of the first', async () => {
    const store = await launchWithMeeting();

    await switchAccount(store);

    expect(selectMeetings(store.getState())).toEqual([]);
  });

  test('finds no text of the first', async () => {
    const store = await launchWithMeeting();
    const search = () => store.dispatch(searchMeetings('deposit', new AbortController().signal));
    await search();

    await switchAccount(store);

    expect(await search()).toEqual([]);
  });

  test('has its own glossary', async () => {
    const store = await launchSignedIn();
    await store.dispatch(saveGlossaryEntry({ term: 'MOQ', translations: {} }));

    await switchAccount(store);

    expect(selectGlossary(store.getState())).toEqual([]);
  });

  test('never sends the queued summary of the first', async () => {
    const store = await launchWithMeeting();
    const { network, transport } = store.services;
    network.setOnline(false);
    void store.dispatch(requestSummaryInLang({ meetingId: MEETING_ID, lang: 'zh' }));

    await store.dispatch(signOut());
    network.setOnline(true);
    await store.dispatch(signUp(OTHER_LOGIN));
    await advanceTime(5000);

    expect(transport.getRequests('POST /summary/translation')).toEqual([]);
  });
});

describe('an expired session', () => {
  async function expireWhileRecording() {
    const store = await launchSignedIn();
    await store.dispatch(startMeeting({ title: 'Call', sourceLang: 'en', targetLang: 'vi' }));
    await advanceTime();
    store.services.transport.accounts.revokeTokens(TEST_LOGIN.email);
    store.services.transport.disconnectSockets(4401);
    await advanceTime(2000);
    return store;
  }

  test('signs out with a notice', async () => {
    const store = await launchWithMeeting();
    store.services.transport.accounts.revokeTokens(TEST_LOGIN.email);

    await store.dispatch(requestSummaryInLang({ meetingId: MEETING_ID, lang: 'zh' }));
    await advanceTime();

    expect(store.getState().auth).toMatchObject({ status: 'signedOut', isSessionExpired: true });
  });

  test('does not interrupt a recording', async () => {
    const store = await expireWhileRecording();

    expect(selectIsSessionExpired(store.getState())).toBe(true);
    expect(selectUnfinishedMeeting(store.getState())?.status).toBe('live');
  });

  test('signs out once the recording is paused', async () => {
    const store = await expireWhileRecording();

    await store.dispatch(pauseMeeting());
    await advanceTime();

    expect(selectAuthStatus(store.getState())).toBe('signedOut');
  });

  test('the buffered audio is transcribed after the next sign-in', async () => {
    const store = await expireWhileRecording();
    store.services.microphone.emitSentence();
    await store.dispatch(pauseMeeting());
    await advanceTime();

    await store.dispatch(signIn(TEST_LOGIN));
    await advanceTime(2000);

    const meetingId = selectLiveMeetingId(store.getState())!;
    expect(store.getState().transcripts.byMeetingId[meetingId]?.segments).toMatchObject([
      { originalText: 'Hello team.' },
    ]);
  });
});
