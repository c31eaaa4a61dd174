import { isAxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';

import { ApiError } from './ApiError';
import type {
  Method,
  PathFor,
  RequestArguments,
  ResponseBody,
  TransportOptions,
} from './operationTypes';
import type { paths, Problem } from './schema.gen';

const JSON_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 120_000;

type SendRequest<M extends Method> = <P extends PathFor<M>>(
  pathTemplate: P,
  ...options: RequestArguments<paths[P][M]>
) => Promise<ResponseBody<paths[P][M]>>;

/** A client typed by server/openapi.yaml. A failed request rejects with an `ApiError`. */
export type ApiClient = { readonly [M in Method]: SendRequest<M> } & {
  /** Sends a GET request and returns the response body as bytes. */
  readonly download: <P extends PathFor<'get'>>(
    pathTemplate: P,
    ...options: RequestArguments<paths[P]['get']>
  ) => Promise<Uint8Array>;
};

interface UntypedOptions extends TransportOptions {
  readonly path?: Record<string, string | number>;
  readonly query?: object;
  readonly body?: unknown;
}

export function createApiClient(httpClient: AxiosInstance): ApiClient {
  function createSender(method: Method, responseType: 'json' | 'arraybuffer' = 'json') {
    return async (pathTemplate: string, options: UntypedOptions = {}): Promise<unknown> => {
      const { path = {}, query, body, signal, timeoutMs } = options;
      const isUpload = body instanceof Uint8Array;
      const isDownload = responseType === 'arraybuffer';
      try {
        const response = await httpClient.request<unknown>({
          method,
          url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
            encodeURIComponent(String(path[name]))
          ),
          params: query,
          // Arrays are sent as `bank=a&bank=b`, which is OpenAPI's default style.
          paramsSerializer: { indexes: null },
          // axios sends a view's whole underlying buffer, so the bytes are copied into their own.
          data: isUpload ? new Uint8Array(body).buffer : body,
          headers: isUpload ? { 'Content-Type': 'application/octet-stream' } : {},
          // React Native's XMLHttpRequest converts bytes to Base64 on the JavaScript thread. Other
          // requests keep it, because on Android Expo's fetch returns a truncated body as complete.
          adapter: isUpload ? 'fetch' : undefined,
          responseType,
          signal,
          timeout: timeoutMs ?? (isUpload || isDownload ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS),
        });
        if (isDownload) return new Uint8Array(response.data as ArrayBuffer);
        return response.status === 204 ? undefined : response.data;
      } catch (error) {
        if (isCancel(error) || !isAxiosError(error)) throw error;
        throw error.response ? parseErrorResponse(error.response) : new ApiError('network_error');
      }
    };
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    delete: createSender('delete'),
    download: createSender('get', 'arraybuffer'),
  } as ApiClient;
}

function parseErrorResponse({ status, headers, data, config }: AxiosResponse<unknown>): ApiError {
  // Any other media type comes from a proxy or a captive portal, not from the server.
  if (!String(headers['content-type']).startsWith('application/problem+json')) {
    return new ApiError('network_error', { status });
  }
  const problem = (
    config.responseType === 'arraybuffer'
      ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
      : data
  ) as Problem;
  return new ApiError(problem.code, problem);
}
