import { ApiError, parseApiError } from './api-error';

export type Fetch = (request: Request, init?: RequestInit) => Promise<Response>;

export const REQUEST_TIMEOUT_MS = 20_000;

const NO_CONTENT_STATUS = 204;

/** Reads the body too, so that the timeout covers a connection that stalls after the headers. */
async function fetchJson(
  fetch: Fetch,
  request: Request,
  signal: AbortSignal,
): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status } = response;
  const bodyText = await response.text();

  if (!response.ok) {
    throw parseApiError(status, bodyText);
  }
  if (status === NO_CONTENT_STATUS || bodyText === '') {
    return new Response(null, { status });
  }
  // A captive portal answers any request with its own page and status 200.
  if (!response.headers.get('Content-Type')?.includes('json')) {
    const message = `The response to ${request.url} is not JSON`;
    throw new ApiError({ code: 'unexpected_response', message, status });
  }
  return new Response(bodyText, { status });
}

/** Rejects with an `ApiError`, unless the caller aborted `request`. */
export async function sendRequest(
  fetch: Fetch,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) {
    abortRequest();
  }

  try {
    return await fetchJson(fetch, request, controller.signal);
  } catch (error) {
    if (error instanceof ApiError || request.signal.aborted) {
      throw error;
    }
    const code = controller.signal.aborted ? 'timeout' : 'network_unavailable';
    const message = `${request.method} ${request.url} got no response`;
    throw new ApiError({ code, message, cause: error });
  } finally {
    clearTimeout(timer);
  }
}
