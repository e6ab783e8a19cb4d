import { errorResponse } from '@test/fake-api';

import { createApiClient, unwrapResponse } from './client';
import { REQUEST_TIMEOUT_MS } from './send-request';

function createClient(fetch, options = {}) {
  return createApiClient({ apiUrl: 'https://api.test', fetch, ...options });
}

function rejectWhenAborted(_request, { signal }) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

afterEach(() => jest.useRealTimers());

it('returns the parsed body', async () => {
  const api = createClient(async () => Response.json({ displayName: 'João' }));

  expect(await unwrapResponse(api.GET('/me'))).toEqual({ displayName: 'João' });
});

it('sends the token as a bearer credential', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await createClient(fetch, { token: 'abc' }).GET('/me');

  const [request] = fetch.mock.calls[0];
  expect(request.headers.get('Authorization')).toBe('Bearer abc');
});

it('resolves a response without a body', async () => {
  const api = createClient(async () => new Response(null, { status: 204 }));

  const { response } = await api.POST('/auth/signout');

  expect(response.status).toBe(204);
});

it('rejects with the code and details of the error envelope', async () => {
  const api = createClient(async () =>
    errorResponse(429, 'too_many_attempts', { retryAfterSeconds: 90 }),
  );

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'too_many_attempts',
    status: 429,
    retryAfterSeconds: 90,
    isTransient: false,
  });
});

it.each([
  ['a proxy error', 502],
  ['a captive portal', 200],
])('reports the HTML page of %s as transient', async (_, status) => {
  const api = createClient(async () => new Response('<html>', { status }));

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'unexpected_response',
    isTransient: true,
  });
});

it('reports a failed connection', async () => {
  const api = createClient(() => Promise.reject(new TypeError('Failed')));

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'network_unavailable',
    status: null,
  });
});

it('times out when the server does not answer', async () => {
  jest.useFakeTimers();
  const request = createClient(rejectWhenAborted).GET('/me');

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

it('does not report a cancelled request as an API error', async () => {
  const controller = new AbortController();
  const request = createClient(rejectWhenAborted).GET('/me', {
    signal: controller.signal,
  });

  controller.abort();

  await expect(request).rejects.toMatchObject({ name: 'Error' });
});

it.each([
  [401, 'unauthorized', 1],
  [403, 'invalid_credentials', 0],
])(
  'on %d %s, calls onUnauthorized %d times',
  async (status, code, expectedCallCount) => {
    const onUnauthorized = jest.fn();
    const api = createClient(async () => errorResponse(status, code), {
      onUnauthorized,
    });

    await expect(api.GET('/me')).rejects.toMatchObject({ code });

    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  },
);
