import { TEST_LOGIN } from '../dev/testLogin';
import { createRepositories, type Repositories } from '../src/services/storage/createRepositories';
import type { Lang } from '../src/types/language';
import type { UserProfile } from '../src/types/profile';
import type { FakeServices } from './createFakeServices';
import type { SampleMeeting } from './createSampleMeeting';

export interface AccountSeed {
  profile?: Partial<UserProfile>;
  meetings?: SampleMeeting[];
}

function openRepositories(services: FakeServices): Repositories {
  return createRepositories(services.keyValueStore, (problem) => {
    throw new Error(`Seeding the store reported ${problem}.`);
  });
}

export function seedReaderLang(services: FakeServices, readerLang: Lang): Promise<void> {
  return openRepositories(services).accounts.saveDeviceLang(readerLang);
}

/** Leaves the fakes as a phone is after the test login has signed in and stored `seed`. */
export async function seedAccount(services: FakeServices, seed: AccountSeed = {}): Promise<void> {
  const { accounts: serverAccounts } = services.transport;
  const tokens = serverAccounts.logIn(TEST_LOGIN.email, TEST_LOGIN.password);
  const account = serverAccounts.getAccount(tokens.access_token);
  await services.tokenStore.saveTokens({
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
  });

  const { accounts, meetings, segments, summaries } = openRepositories(services);
  await accounts.saveSignedInAccount(account);
  await accounts.updateProfile(await accounts.loadProfile(account, 'en'), seed.profile ?? {});
  for (const sample of seed.meetings ?? []) {
    await meetings.saveMeeting(account.uid, sample.meeting);
    for (const segment of sample.segments) await segments.addSegment(account.uid, segment);
    await summaries.updateRecord(account.uid, sample.meeting.id, () => sample.summaryRecord);
  }
}
