import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type Lang, LANGS } from '../../types/language';
import type { UserProfile } from '../../types/profile';
import { signedIn, signedOut } from '../auth/slice';

export interface ProfileState {
  profile: UserProfile | null;
  /** The interface language while nobody is signed in. */
  deviceLang: Lang;
  /** True if `deviceLang` was picked on Sign-in; it then replaces the account's own setting. */
  isDeviceLangChosen: boolean;
}

function getLocaleLang(): Lang {
  const [language] = Intl.DateTimeFormat().resolvedOptions().locale.split('-');
  return LANGS.find((lang) => lang === language) ?? 'en';
}

const profileSlice = createSlice({
  name: 'profile',
  initialState: (): ProfileState => ({
    profile: null,
    deviceLang: getLocaleLang(),
    isDeviceLangChosen: false,
  }),
  reducers: {
    profileChanged(state, { payload: changes }: PayloadAction<Partial<UserProfile>>) {
      if (state.profile) Object.assign(state.profile, changes);
    },
    deviceLangLoaded(state, { payload: lang }: PayloadAction<Lang>) {
      state.deviceLang = lang;
    },
    deviceLangChosen(state, { payload: lang }: PayloadAction<Lang>) {
      state.deviceLang = lang;
      state.isDeviceLangChosen = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state, { payload: profile }) => {
        state.profile = profile;
        state.isDeviceLangChosen = false;
      })
      .addCase(signedOut, (state) => {
        state.deviceLang = state.profile?.readerLang ?? state.deviceLang;
        state.profile = null;
      });
  },
});

export const { profileChanged, deviceLangLoaded, deviceLangChosen } = profileSlice.actions;
export const profileReducer = profileSlice.reducer;
