import type { components } from '../../src/services/api/schema.generated';
import type { FakeAccounts } from './FakeAccounts';
import type { ScriptLine } from './script';
import { createSummary, translateSummary, translateText } from './scriptedText';

type Schemas = components['schemas'];

export interface FakeRequest {
  /** The method and path, such as `POST /summary`. */
  route: string;
  accessToken: string;
  /** The parsed JSON or form body. */
  body: unknown;
}

const LIMITS: Schemas['LimitsResponse'] = {
  audioHoursPerDay: 12,
  concurrentMeetings: 3,
  summariesPerDay: 100,
  translationsPerDay: 20_000,
};

/** Returns the response body of a request, or null for a response without one. */
export function answerRequest(
  request: FakeRequest,
  accounts: FakeAccounts,
  script: ScriptLine[],
): object | null {
  switch (request.route) {
    case 'GET /limits':
      return LIMITS;
    case 'POST /auth/signup': {
      const { email, password } = request.body as Schemas['SignupRequest'];
      return accounts.signUp(email, password);
    }
    case 'POST /auth/login': {
      const { username, password } = request.body as { username: string; password: string };
      return accounts.logIn(username, password);
    }
    case 'POST /auth/platform':
      return accounts.logInWithIdentityToken(
        (request.body as Schemas['PlatformSignInRequest']).identityToken,
      );
    case 'POST /auth/refresh':
      return accounts.refreshTokens((request.body as Schemas['RefreshRequest']).refreshToken);
    case 'POST /auth/logout':
      accounts.logOut((request.body as Schemas['RefreshRequest']).refreshToken);
      return null;
    case 'POST /auth/reset-code':
      return null;
    case 'POST /auth/reset-password': {
      const { email, code, password } = request.body as Schemas['PasswordResetRequest'];
      return accounts.resetPassword(email, code, password);
    }
    case 'POST /account/status':
      return {
        isDeleted: !accounts.hasAccount((request.body as Schemas['AccountStatusRequest']).uid),
      };
    default:
      return answerSignedInRequest(request, accounts, script);
  }
}

function answerSignedInRequest(
  { route, accessToken, body }: FakeRequest,
  accounts: FakeAccounts,
  script: ScriptLine[],
): object | null {
  const account = accounts.getAccount(accessToken);
  switch (route) {
    case 'GET /account':
      return account;
    case 'DELETE /account':
      accounts.deleteAccount(account.email);
      return null;
    case 'POST /summary': {
      const { summaryLang, segments } = body as Schemas['SummaryRequest'];
      const segmentIndexes = segments.map((segment) => segment.index);
      return createSummary(summaryLang, segmentIndexes);
    }
    case 'POST /summary/translation': {
      const { summaryLang, summary } = body as Schemas['SummaryTranslationRequest'];
      return translateSummary(summary, summaryLang);
    }
    case 'POST /translate': {
      const { items } = body as Schemas['TranslateRequest'];
      return {
        translations: items.map((item) => translateText(script, item.text, item.targetLang)),
      };
    }
    default:
      throw new Error(`The fake server has no route ${route}.`);
  }
}
