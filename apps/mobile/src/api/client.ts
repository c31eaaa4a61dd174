import axios, { isAxiosError } from 'axios';

import { createApiClient } from './createApiClient';

interface Credentials {
  readonly token: string;
  /** Called when the server answers a request that carried `token` with a 401. */
  readonly onRejected?: () => void;
}

let credentials: Credentials | null = null;

/** Sets the bearer token of all later requests. */
export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

function getAuthorizationHeader(): string | undefined {
  return credentials ? `Bearer ${credentials.token}` : undefined;
}

export const httpClient = axios.create();

httpClient.interceptors.request.use((config) => {
  config.headers.Authorization = getAuthorizationHeader();
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    // A late response to an earlier session's request must not end the current session.
    const isCurrentToken = error.config?.headers.Authorization === getAuthorizationHeader();
    if (isCurrentToken) credentials?.onRejected?.();
  }
  throw error;
});

export const api = createApiClient(httpClient);
