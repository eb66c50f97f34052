import { readReleaseSettings } from '../releaseSettings';

const VALID_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_PLAN_PRODUCT_ID: 'example_plan',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example-client-id',
};

beforeEach(() => Object.assign(process.env, VALID_SETTINGS));

test('returns valid settings', () => {
  expect(readReleaseSettings()).toEqual(VALID_SETTINGS);
});

test.each(['http://api.example.com', 'api.example.com', ''])('rejects the API URL "%s"', (url) => {
  process.env.EXPO_PUBLIC_API_URL = url;

  expect(readReleaseSettings).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

test('names every missing setting', () => {
  delete process.env.EXPO_PUBLIC_PLAN_PRODUCT_ID;
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = ' ';

  expect(readReleaseSettings).toThrow(
    'EXPO_PUBLIC_PLAN_PRODUCT_ID is required; EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is required',
  );
});
