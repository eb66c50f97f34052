import type { Lang } from '../../types/language';
import type { UserProfile } from '../../types/profile';
import type { Account } from '../api/types';
import {
  DELETION_REQUEST_PREFIX,
  DEVICE_PREFIX,
  getAccountPrefix,
  getProfileKey,
  READER_LANG_KEY,
  SESSION_KEY,
} from './keys';
import type { MeetingRepository } from './MeetingRepository';
import type { RecordStore } from './RecordStore';
import { deletionRequestSchema, langSchema, profileSchema, sessionSchema } from './schemas';

/** A request to delete an account on the server, whose outcome this phone has not acted on. */
export interface DeletionRequest {
  uid: string;
  requestedAtMs: number;
}

function createDefaultProfile({ uid, email }: Account, readerLang: Lang): UserProfile {
  return {
    uid,
    email,
    freeMeetingUsed: false,
    planActive: false,
    planExpiresAt: null,
    planCheckedAt: null,
    hasPlanExpiryDate: false,
    defaultSource: readerLang,
    defaultTarget: readerLang === 'en' ? 'vi' : 'en',
    readerLang,
    textSize: 'medium',
    glossary: [],
  };
}

/** Which account is signed in, and each account's profile. */
export class AccountRepository {
  constructor(
    private readonly records: RecordStore,
    private readonly meetings: MeetingRepository,
  ) {}

  loadSignedInAccount(): Promise<Account | null> {
    return this.records.read(SESSION_KEY, sessionSchema);
  }

  saveSignedInAccount({ uid, email }: Account): Promise<void> {
    return this.records.write(SESSION_KEY, sessionSchema, { uid, email });
  }

  clearSignedInAccount(): Promise<void> {
    return this.records.remove(SESSION_KEY);
  }

  /** The interface language while nobody is signed in. */
  loadDeviceLang(): Promise<Lang | null> {
    return this.records.read(READER_LANG_KEY, langSchema);
  }

  saveDeviceLang(lang: Lang): Promise<void> {
    return this.records.write(READER_LANG_KEY, langSchema, lang);
  }

  /** Fields that are not stored take their defaults, which depend on `deviceLang`. */
  async loadProfile(account: Account, deviceLang: Lang): Promise<UserProfile> {
    const stored = await this.records.read(getProfileKey(account.uid), profileSchema);
    // A lost profile must not give the free meeting back.
    const freeMeetingUsed =
      stored?.freeMeetingUsed ??
      (await this.meetings.hasEndedMeetingWithSpeech(account.uid).catch(() => false));
    const defaults = createDefaultProfile(account, deviceLang);
    return { ...defaults, ...stored, freeMeetingUsed, email: account.email };
  }

  /** Changes only the given fields of the stored profile; `profile` is used if none is stored. */
  async updateProfile(profile: UserProfile, changes: Partial<UserProfile>): Promise<void> {
    await this.records.update(getProfileKey(profile.uid), profileSchema, (stored) => ({
      ...(stored ?? profile),
      ...changes,
    }));
  }

  /** Removes every record of the account and, if it is signed in, the device's records. */
  deleteAccount(uid: string, { isSignedIn }: { isSignedIn: boolean }): Promise<void> {
    return this.records.removeTree(getAccountPrefix(uid), isSignedIn ? [DEVICE_PREFIX] : []);
  }

  async loadDeletionRequests(): Promise<DeletionRequest[]> {
    const keys = await this.records.listKeys(DELETION_REQUEST_PREFIX);
    const results = await this.records.readMany(keys, deletionRequestSchema);
    return results.flatMap((result) => (result.kind === 'valid' ? [result.data] : []));
  }

  saveDeletionRequest(uid: string, requestedAtMs: number): Promise<void> {
    const key = DELETION_REQUEST_PREFIX + uid;
    return this.records.write(key, deletionRequestSchema, { uid, requestedAtMs });
  }

  removeDeletionRequest(uid: string): Promise<void> {
    return this.records.remove(DELETION_REQUEST_PREFIX + uid);
  }
}
