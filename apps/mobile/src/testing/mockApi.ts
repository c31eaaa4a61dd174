import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/api';
import { httpClient } from '@/api/client';
import type { Method, PathFor, RequestBody, ResponseBody } from '@/api/operationTypes';
import type { paths } from '@/api/schema.gen';

interface MockRequest<Body = unknown> {
  readonly path: Readonly<Record<string, string>>;
  readonly query: Readonly<Record<string, unknown>>;
  readonly body: Body;
  readonly authorization: unknown;
}

type Reply<Operation> = ResponseBody<Operation> | ApiError;

type Handler<Operation> = (
  request: MockRequest<RequestBody<Operation>>
) => Reply<Operation> | Promise<Reply<Operation>>;

interface Route {
  readonly method: Method;
  readonly pathTemplate: string;
  readonly reply: unknown;
  readonly requests: MockRequest[];
}

let routes: Route[] = [];

/**
 * Answers one operation with a body, an `ApiError` or a handler's result, replacing any earlier
 * mock of it. Returns the live list of its requests. An operation without a mock gets no response.
 */
export function mockApi<M extends Method, P extends PathFor<M>>(
  method: M,
  pathTemplate: P,
  reply: NoInfer<Reply<paths[P][M]> | Handler<paths[P][M]>>
): readonly MockRequest<RequestBody<paths[P][M]>>[] {
  const requests: MockRequest<RequestBody<paths[P][M]>>[] = [];
  routes.unshift({ method, pathTemplate, reply, requests });
  return requests;
}

function matchPath(pathTemplate: string, url: string): RegExpExecArray | null {
  return new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
}

function findRoute(method: string | undefined, url: string): Route | undefined {
  const candidates = routes.filter(
    (route) => route.method === method && matchPath(route.pathTemplate, url)
  );
  return candidates.find(({ pathTemplate }) => pathTemplate === url) ?? candidates[0];
}

function decodeBody(data: unknown): unknown {
  if (data === undefined) return undefined;
  return typeof data === 'string' ? JSON.parse(data) : new Uint8Array(data as ArrayBuffer);
}

function runRoute({
  method,
  url = '',
  params,
  data,
  headers,
}: InternalAxiosRequestConfig<unknown>): unknown {
  const route = findRoute(method, url);
  if (!route) return new ApiError('network_error');
  const request: MockRequest = {
    path: { ...matchPath(route.pathTemplate, url)?.groups },
    query: { ...(params as object) },
    body: decodeBody(data),
    authorization: headers.Authorization,
  };
  route.requests.push(request);
  return typeof route.reply === 'function'
    ? (route.reply as (request: MockRequest) => unknown)(request)
    : route.reply;
}

async function answerRequest(config: InternalAxiosRequestConfig<unknown>): Promise<AxiosResponse> {
  const reply = await runRoute(config);
  const response = { config, statusText: '', headers: {} };
  if (!(reply instanceof ApiError)) {
    return { ...response, status: reply === undefined ? 204 : 200, data: reply };
  }

  const { code, fieldErrors: errors, params, message } = reply;
  if (code === 'network_error') throw new AxiosError(message, AxiosError.ERR_NETWORK, config);
  const status = reply.status === 0 ? 400 : reply.status;
  const json = JSON.stringify({ title: code, status, code, errors, params });
  throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, {
    ...response,
    status,
    headers: { 'content-type': 'application/problem+json' },
    data: config.responseType === 'arraybuffer' ? new TextEncoder().encode(json) : json,
  });
}

httpClient.interceptors.request.use((config) => ({ ...config, adapter: answerRequest }));

afterEach(() => {
  routes = [];
});
