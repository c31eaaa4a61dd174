import { useEffect, useState } from 'react';

import type { CodeChallenge, Role } from '@/api';
import { httpClient } from '@/api/client';

import { apiUrl } from '../apiUrl';

interface TestLogin {
  readonly phone: string;
  readonly role: Role;
  readonly name: string;
}

interface SmsMessage {
  readonly phone: string;
  readonly code: string;
}

async function fetchJson<Body>(path: string): Promise<Body> {
  const response = await fetch(apiUrl + path);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return (await response.json()) as Body;
}

/** Returns the seeded logins, or null if the dev server does not answer. */
export function useTestLogins(): readonly TestLogin[] | null {
  const [logins, setLogins] = useState<readonly TestLogin[] | null>([]);
  useEffect(() => {
    fetchJson<TestLogin[]>('/dev/logins').then(setLogins, () => setLogins(null));
  }, []);
  return logins;
}

/** Returns the SMS for the code that the app last requested, until that code is verified. */
export function useIncomingSms() {
  const [sms, setSms] = useState<SmsMessage>();

  useEffect(() => {
    const interceptorId = httpClient.interceptors.response.use((response) => {
      if (response.config.url === '/auth/verify') setSms(undefined);
      if (response.config.url === '/auth/otp') {
        const { phone } = response.data as CodeChallenge;
        void fetchJson<SmsMessage>(`/dev/sms?phone=${encodeURIComponent(phone)}`).then(setSms);
      }
      return response;
    });
    return () => httpClient.interceptors.response.eject(interceptorId);
  }, []);

  return { sms, dismissSms: () => setSms(undefined) };
}
