import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import {
  api,
  ApiError,
  hasErrorCode,
  isTransientError,
  type CodePurpose,
  type CodeRequest,
  type CodeResult,
  type Language,
} from '@/api';
import { useAdapters } from '@/device/adapters';
import { playHaptic } from '@/feedback';
import { formatPhoneInput } from '@/format';
import { phoneSchema, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

import { useCountdown } from './useCountdown';

const phoneFormSchema = z.object({ phone: phoneSchema });

export interface VerifiedCode extends CodeResult {
  /** The verified number in E.164 format. */
  readonly phone: string;
  readonly code: string;
}

interface PhoneCodeOptions {
  readonly purpose: CodePurpose;
  readonly initialPhone?: string;
  /** Replaces `POST /auth/verify`, for a code that another operation consumes. */
  readonly submitCode?: (attempt: { phone: string; code: string }) => Promise<CodeResult>;
  /** The language of the SMS. The default is the app's. */
  readonly messageLanguage?: Language;
  readonly onVerified: (verifiedCode: VerifiedCode) => unknown;
}

/** Requests a code and returns the seconds until another may be requested. */
async function requestCode(body: CodeRequest): Promise<number> {
  try {
    const challenge = await api.post('/auth/otp', { body });
    return challenge.resend_in_seconds;
  } catch (error) {
    // The code that was sent within the last minute is still valid, so the user can enter it.
    if (error instanceof ApiError && error.code === 'resend_too_early') {
      return Number(error.params.retry_after_seconds);
    }
    throw error;
  }
}

/** The state of proving a phone number by SMS code, for `PhoneCodeFields` and `PhoneCodeButton`. */
export function usePhoneCode({
  purpose,
  initialPhone = '',
  messageLanguage,
  submitCode,
  onVerified,
}: PhoneCodeOptions) {
  const { deviceName } = useAdapters();
  const { language } = useTranslation();
  const phoneForm = useSchemaForm(phoneFormSchema, { phone: formatPhoneInput(initialPhone) });
  const [challenge, setChallenge] = useState<{ phone: string; sendCount: number }>();
  const [code, setCode] = useState('');
  const { remainingSeconds, startCountdown } = useCountdown();

  const verification = useMutation({
    mutationFn: async (attempt: { phone: string; code: string }) => {
      const result = submitCode
        ? await submitCode(attempt)
        : await api.post('/auth/verify', {
            body: { ...attempt, purpose, device_name: deviceName },
          });
      await onVerified({ ...result, ...attempt });
    },
    onError: (error) => {
      playHaptic('error');
      if (!isTransientError(error)) setCode('');
    },
  });

  const sending = useSubmit(
    phoneForm,
    async ({ phone }) => {
      startCountdown(await requestCode({ phone, purpose, language: messageLanguage ?? language }));
      phoneForm.setValue('phone', formatPhoneInput(phone));
      verification.reset();
      setCode('');
      setChallenge((previous) => ({ phone, sendCount: (previous?.sendCount ?? 0) + 1 }));
    },
    { account_not_found: 'phone', phone_country_not_allowed: 'phone' }
  );

  return {
    phoneForm,
    sending,
    /** Undefined until a code has been sent. */
    challenge,
    resendInSeconds: remainingSeconds,
    code,
    setCode,
    codeError: verification.error,
    needsNewCode: hasErrorCode(verification.error, 'code_locked', 'code_expired'),
    isVerifying: verification.isPending,
    verifyCode: (enteredCode: string) => {
      if (challenge && !verification.isPending)
        verification.mutate({ phone: challenge.phone, code: enteredCode });
    },
    changePhone: () => {
      verification.reset();
      setChallenge(undefined);
    },
  };
}

export type PhoneCodeFlow = ReturnType<typeof usePhoneCode>;
