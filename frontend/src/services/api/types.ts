import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type ServerErrorCode = Schemas['ErrorCode'];
export type Account = Schemas['AccountResponse'];
export type Limits = Schemas['LimitsResponse'];
export type TokenResponse = Schemas['TokenResponse'];
export type SignupRequest = Schemas['SignupRequest'];
export type PlatformSignInRequest = Schemas['PlatformSignInRequest'];
export type ResetCodeRequest = Schemas['ResetCodeRequest'];
export type PasswordResetRequest = Schemas['PasswordResetRequest'];
export type ApiGlossaryEntry = Schemas['GlossaryEntry'];
export type SummaryContent = Schemas['SummaryContent'];
export type SummaryRequest = Schemas['SummaryRequest'];
export type SummaryTranslationRequest = Schemas['SummaryTranslationRequest'];
export type SummaryResponse = Schemas['SummaryResponse'];
export type TranslationItem = Schemas['TranslationItem'];
export type TranslateRequest = Schemas['TranslateRequest'];

export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];
export type SegmentMessage = Schemas['SegmentMessage'];
