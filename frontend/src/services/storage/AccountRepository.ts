import type { Lang } from '../../types/language';
import type { UserProfile } from '../../types/profile';
import type { Account } from '../api/types';
import {
  DEVICE_PREFIX,
  getAccountPrefix,
  getProfileKey,
  READER_LANG_KEY,
  SESSION_KEY,
} from './keys';
import type { RecordStore } from './RecordStore';
import { langSchema, profileSchema, sessionSchema } from './schemas';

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
  constructor(private readonly records: RecordStore) {}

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
    return { ...createDefaultProfile(account, deviceLang), ...stored, email: account.email };
  }

  /** Changes only the given fields of the stored profile; `profile` is used if none is stored. */
  async updateProfile(profile: UserProfile, changes: Partial<UserProfile>): Promise<void> {
    await this.records.update(getProfileKey(profile.uid), profileSchema, (stored) => ({
      ...(stored ?? profile),
      ...changes,
    }));
  }

  /** Removes every record of the account, and the device's record of its sign-in. */
  deleteAccount(uid: string): Promise<void> {
    return this.records.removeTree(getAccountPrefix(uid), [DEVICE_PREFIX]);
  }
}
