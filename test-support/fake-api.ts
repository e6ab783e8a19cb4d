import type { ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';

import type { NetworkMonitor } from '@/platform/network';
import type { ApiClient } from '@/services/api/client';
import type { paths } from '@/services/api/generated/schema';
import type { Fetch } from '@/services/api/send-request';
import type { Schemas } from '@/services/api/types';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type PathOf<M extends Method> = ClientPathsWithMethod<ApiClient, Lowercase<M>>;

type BodyOf<
  M extends Method,
  P extends keyof paths,
> = paths[P][Lowercase<M>] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

type ResultOf<M extends Method, P extends PathOf<M>> =
  MethodResponse<ApiClient, Lowercase<M>, P> | Response | void;

export interface FakeRequest<Body = unknown> {
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | null;
}

interface Route {
  method: string;
  path: string;
  handler(request: FakeRequest): unknown;
}

export interface FakeApi {
  fetch: Fetch;
  /** Answers a route with the handler's result as JSON, or with 204. The last registration applies. */
  on<M extends Method, P extends PathOf<M>>(
    method: M,
    path: P,
    handler: (
      request: FakeRequest<BodyOf<M, P>>,
    ) => ResultOf<M, P> | Promise<ResultOf<M, P>>,
  ): void;
  getRequests<M extends Method>(method: M, path: PathOf<M>): FakeRequest[];
}

function jsonResponse(status: number, body: unknown): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function errorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  details: Schemas['ErrorDetails'] = {},
): Response {
  return jsonResponse(status, { code, message: code, details });
}

function toResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined
    ? new Response(null, { status: 204 })
    : jsonResponse(200, result);
}

function matchPath(template: string, pathname: string): RegExpExecArray | null {
  const pattern = template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  return new RegExp(`^${pattern}$`).exec(pathname);
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('Content-Type')?.startsWith('multipart/')) {
    return request.formData();
  }
  const bodyText = await request.text();
  return bodyText ? JSON.parse(bodyText) : undefined;
}

function rejectOnAbort(signal?: AbortSignal | null): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

export function createFakeApi(network: NetworkMonitor): FakeApi {
  const routes: Route[] = [];
  const calls: { route: Route; request: FakeRequest }[] = [];

  // A literal path such as `/users/search` takes precedence over `/users/{id}`.
  function findRoute(method: string, pathname: string): Route | undefined {
    const candidates = routes.filter(
      (route) => route.method === method && matchPath(route.path, pathname),
    );
    return candidates.find(({ path }) => path === pathname) ?? candidates[0];
  }

  async function handleRequest(httpRequest: Request): Promise<Response> {
    if (!network.isOnline()) {
      throw new TypeError('Network request failed');
    }
    const { pathname, searchParams } = new URL(httpRequest.url);
    const route = findRoute(httpRequest.method, pathname);
    if (!route) {
      return errorResponse(404, 'not_found');
    }

    const authorization = httpRequest.headers.get('Authorization');
    const request: FakeRequest = {
      params: { ...matchPath(route.path, pathname)?.groups },
      query: Object.fromEntries(searchParams),
      body: await readBody(httpRequest),
      token: authorization?.replace('Bearer ', '') ?? null,
    };
    calls.push({ route, request });
    return toResponse(await route.handler(request));
  }

  return {
    fetch: (request, init) =>
      Promise.race([handleRequest(request), rejectOnAbort(init?.signal)]),
    on(method, path, handler) {
      routes.unshift({ method, path, handler });
    },
    getRequests: (method, path) =>
      calls
        .filter(({ route }) => route.method === method && route.path === path)
        .map(({ request }) => request),
  };
}
