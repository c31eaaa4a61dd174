import { z } from 'zod';

import { api } from '@/api';
import { useAdapters } from '@/device/adapters';
import { phoneSchema, useSchemaForm, useSubmit } from '@/forms';
import { signIn } from '@/session';

const passwordFormSchema = z.object({ phone: phoneSchema, password: z.string().min(1) });

export function usePasswordSignIn() {
  const { deviceName } = useAdapters();
  const form = useSchemaForm(passwordFormSchema, { phone: '', password: '' });
  const submission = useSubmit(
    form,
    async (attempt) => {
      const { token } = await api.post('/auth/password', {
        body: { ...attempt, device_name: deviceName },
      });
      await signIn(token);
    },
    { password_wrong: 'password', password_locked: 'password' }
  );
  return { form, ...submission };
}

export type PasswordSignIn = ReturnType<typeof usePasswordSignIn>;
