import { TEST_LOGIN } from '../../../dev/testLogin';
import { initializeApp } from '../app/thunks';
import { deleteAccount, signIn, signOut, signUp } from '../auth/thunks';
import { createAppStore } from '../createAppStore';
import { exportMeeting } from '../export/thunks';
import { startMeeting } from '../live/thunks';
import { selectMeetings } from '../meetings/selectors';
import { setReaderLang } from '../profile/thunks';
import {
  advanceTime,
  killAfterWrites,
  launchSignedIn,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  seedMeeting,
} from './testStore';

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
  const expected = new Map(keyValueStore.values);
  network.setOnline(false);

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'no_connection' });
  expect(keyValueStore.values).toEqual(expected);
});

test('keeps the meetings if the session had already expired', async () => {
  const store = await launchWithMeeting();
  store.services.transport.accounts.revokeTokens(TEST_LOGIN.email);

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'invalid_token' });
  await advanceTime();
  await store.dispatch(signIn(TEST_LOGIN));

  expect(selectMeetings(store.getState())).toHaveLength(1);
});

test('a second attempt completes a deletion whose response was lost', async () => {
  const store = await launchWithMeeting();
  const { transport, keyValueStore } = store.services;
  transport.delayRoute('DELETE /account', 60_000);
  void store.dispatch(deleteAccount()).catch(() => undefined);
  await advanceTime(15_000);
  transport.accounts.deleteAccount(TEST_LOGIN.email);
  transport.restoreRoute('DELETE /account');

  await store.dispatch(deleteAccount());

  expect(keyValueStore.values.size).toBe(0);
});

test('keeps the meetings of another account', async () => {
  const store = await launchWithMeeting();
  await store.dispatch(signOut());
  await store.dispatch(signUp({ email: 'other@example.com', password: 'other-password' }));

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

test('the next launch completes a wipe that was interrupted by a kill', async () => {
  const services = await seedMeeting();
  services.billing.state = 'failing';
  const killedStore = createAppStore(killAfterWrites(services, 1));
  await killedStore.dispatch(initializeApp());
  void killedStore.dispatch(deleteAccount());
  await advanceTime();

  await launchStore(services);

  expect([services.keyValueStore.values.size, services.tokenStore.tokens]).toEqual([0, null]);
});
