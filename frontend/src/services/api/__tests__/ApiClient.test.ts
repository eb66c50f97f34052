import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { TEST_LOGIN } from '../../../../dev/testLogin';
import { FakeTokenStore } from '../../../../test/FakeTokenStore';
import { ApiClient } from '../ApiClient';

const SUMMARY_REQUEST = {
  summaryLang: 'en' as const,
  segments: [{ index: 0, originalText: 'Hello team.' }],
};

async function createClient() {
  const server = new FakeServer();
  const tokenStore = new FakeTokenStore();
  const onExpired = jest.fn();
  const api = new ApiClient(server, tokenStore, onExpired);
  await api.session.saveTokens(await api.logIn(TEST_LOGIN));
  const summarize = (signal = new AbortController().signal) =>
    api.createSummary(SUMMARY_REQUEST, signal);
  return { api, server, tokenStore, onExpired, summarize };
}

/** Resolves to the error code of `request` after `durationMs` of fake time. */
async function getCodeAfter(request: Promise<unknown>, durationMs: number) {
  let code = 'pending';
  request.then(
    () => (code = 'resolved'),
    (error) => (code = error.code),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return code;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  test('login encodes reserved form characters', async () => {
    const { api, server } = await createClient();
    const credentials = { email: 'a+b@example.com', password: 'p&ss=wörd +%' };
    await api.signUp(credentials);

    await api.logIn(credentials);

    expect(server.getRequests('POST /auth/login').at(-1)?.body).toEqual({
      username: credentials.email,
      password: credentials.password,
    });
  });

  test('a refusal carries the code of the server', async () => {
    const { api } = await createClient();

    await expect(api.logIn({ ...TEST_LOGIN, password: 'other' })).rejects.toMatchObject({
      code: 'wrong_password',
    });
  });

  test('an unreachable server is no_connection', async () => {
    const { api, server } = await createClient();
    server.setReachable(false);

    await expect(api.getLimits()).rejects.toMatchObject({ code: 'no_connection' });
  });

  test('the error page of a proxy is service_unavailable', async () => {
    const fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });
    const api = new ApiClient({ ...new FakeServer(), fetch }, new FakeTokenStore(), jest.fn());

    await expect(api.getLimits()).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test.each([
    [14_999, 'pending'],
    [15_000, 'timeout'],
  ])('a slow request after %d ms is %s', async (durationMs, expected) => {
    const { api, server } = await createClient();
    server.delayRoute('GET /limits', 600_000);

    expect(await getCodeAfter(api.getLimits(), durationMs)).toBe(expected);
  });

  test.each([
    [119_999, 'pending'],
    [120_000, 'timeout'],
  ])('a slow summary after %d ms is %s', async (durationMs, expected) => {
    const { server, summarize } = await createClient();
    server.delayRoute('POST /summary', 600_000);

    expect(await getCodeAfter(summarize(), durationMs)).toBe(expected);
  });

  test('an aborted request is cancelled', async () => {
    const { server, summarize } = await createClient();
    server.delayRoute('POST /summary', 60_000);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 100);

    expect(await getCodeAfter(summarize(controller.signal), 100)).toBe('cancelled');
  });
});

describe('token refresh', () => {
  test('concurrent requests share one refresh', async () => {
    const { api, server, summarize } = await createClient();
    server.accounts.expireAccessTokens();

    await Promise.all([summarize(), summarize(), api.refreshAccessToken()]);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a late rejection reuses the refreshed token', async () => {
    const { api, server, summarize } = await createClient();
    server.accounts.expireAccessTokens();
    server.delayRoute('POST /summary', 1000);

    await getCodeAfter(Promise.all([summarize(), api.refreshAccessToken()]), 2000);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('the new tokens are stored', async () => {
    const { api, tokenStore } = await createClient();

    const accessToken = await api.refreshAccessToken();

    expect(tokenStore.tokens?.accessToken).toBe(accessToken);
  });

  test('a keychain write failure does not fail the request', async () => {
    const { server, tokenStore, summarize } = await createClient();
    server.accounts.expireAccessTokens();
    jest.spyOn(tokenStore, 'saveTokens').mockRejectedValue(new Error('locked'));

    await expect(summarize()).resolves.toMatchObject({ model: 'fake-server' });
  });

  test('a rejected refresh token expires the session', async () => {
    const { server, onExpired, summarize } = await createClient();
    server.accounts.revokeTokens(TEST_LOGIN.email);

    await expect(summarize()).rejects.toMatchObject({ code: 'invalid_token' });
    expect(onExpired).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['no_connection', (server: FakeServer) => server.setReachable(false)],
    ['timeout', (server: FakeServer) => server.delayRoute('POST /auth/refresh', 60_000)],
    [
      'service_unavailable',
      (server: FakeServer) => server.refuseRoute('POST /auth/refresh', 503, 'service_unavailable'),
    ],
  ])('a refresh that fails with %s keeps the session', async (code, injectFault) => {
    const { api, server, onExpired } = await createClient();
    injectFault(server);

    expect(await getCodeAfter(api.refreshAccessToken(), 15_000)).toBe(code);
    expect(onExpired).not.toHaveBeenCalled();
  });

  test('a refresh that finishes after sign-out stores no tokens', async () => {
    const { api, server, tokenStore } = await createClient();
    server.delayRoute('POST /auth/refresh', 1000);
    setTimeout(() => api.session.clearTokens(), 500);

    await getCodeAfter(api.refreshAccessToken(), 1000);

    expect(tokenStore.tokens).toBeNull();
  });

  test('a request is not repeated with the token of the next account', async () => {
    const { api, server } = await createClient();
    server.accounts.expireAccessTokens();
    const otherTokens = await api.signUp({ email: 'other@example.com', password: 'password' });
    server.delayRoute('DELETE /account', 1000);
    setTimeout(() => api.session.saveTokens(otherTokens), 500);

    expect(await getCodeAfter(api.deleteAccount(), 5000)).toBe('cancelled');
    expect(server.getRequests('DELETE /account')).toHaveLength(1);
  });
});
