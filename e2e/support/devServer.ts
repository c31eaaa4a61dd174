import axios, { type AxiosError } from 'axios';

import { createApiClient, type ApiClient } from '@/api/createApiClient';
import type { Branch, Role, Sector } from '@/api/schema.gen';

import { apiUrl } from './environment';

export interface Login {
  readonly phone: string;
  readonly role: Role;
  readonly name: string;
  readonly token: string;
}

export interface OrganisationOptions {
  readonly sector?: Sector;
  readonly branch_count?: number;
  /** Leaves the business details empty and the set-up pending. */
  readonly is_new?: boolean;
  /** Adds sample data. */
  readonly seed?: boolean;
}

export interface TestOrganisation extends Readonly<Record<Role, Login>> {
  readonly id: string;
  readonly branches: readonly [Branch, ...Branch[]];
}

/** A client for the `/dev` endpoints, which the OpenAPI file does not describe. */
export const devServer = axios.create({ baseURL: `${apiUrl}/dev`, proxy: false });

// Axios reports only the status code, and the cause is in the body.
devServer.interceptors.response.use(undefined, (error: AxiosError<string>) => {
  error.message += `: ${error.response?.data ?? 'no response'}`;
  throw error;
});

export async function createOrganisation(
  options: OrganisationOptions = {}
): Promise<TestOrganisation> {
  const { data } = await devServer.post<Omit<TestOrganisation, Role> & { logins: Login[] }>(
    '/organisations',
    options
  );

  function getLogin(role: Role): Login {
    const login = data.logins.find((candidate) => candidate.role === role);
    if (!login) throw new Error(`Organisation ${data.id} has no login with role=${role}`);
    return login;
  }

  return {
    id: data.id,
    branches: data.branches,
    manager: getLogin('manager'),
    staff: getLogin('staff'),
  };
}

export async function getLatestCode(phone: string): Promise<string> {
  const { data } = await devServer.get<{ code: string }>('/sms', { params: { phone } });
  return data.code;
}

/** Creates the app's typed API client with the session of `login`. */
export function createSessionApi({ token }: Login): ApiClient {
  return createApiClient(
    axios.create({ baseURL: apiUrl, proxy: false, headers: { Authorization: `Bearer ${token}` } })
  );
}
