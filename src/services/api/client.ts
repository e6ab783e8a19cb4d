import createClient, { type Client } from 'openapi-fetch';

import { ApiError, hasErrorCode } from './api-error';
import type { paths } from './generated/schema';
import { type Fetch, sendRequest } from './send-request';

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: Fetch;
  token?: string;
  onUnauthorized?(): void;
}

/** Creates a client for the JSON routes. Every failed request rejects with an `ApiError`. */
export function createApiClient({
  apiUrl,
  fetch,
  token,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    async fetch(request) {
      try {
        return await sendRequest(fetch, request);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) {
          onUnauthorized?.();
        }
        throw error;
      }
    },
  });
}

/** Returns the body of a response. For a route without one, await the request itself. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await request;
  if (data === undefined) {
    throw new ApiError({
      code: 'unexpected_response',
      message: `The response with status ${response.status} has no body`,
      status: response.status,
    });
  }
  return data;
}
