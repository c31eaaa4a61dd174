import { useState } from 'react';

import { Button, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';
import { signIn, useSessionStore } from '@/session';

import { PasswordSignInFields } from './PasswordSignInFields';
import { PhoneCodeButton, PhoneCodeFields } from './PhoneCodeFields';
import { SignInFrame } from './SignInFrame';
import { usePasswordSignIn } from './usePasswordSignIn';
import { usePhoneCode, type VerifiedCode } from './usePhoneCode';

const METHODS = ['sms', 'password'] as const;

type Method = (typeof METHODS)[number];

async function completeSignIn({ token }: VerifiedCode): Promise<void> {
  if (token === undefined) throw new Error('POST /auth/verify returned no token for purpose=login');
  await signIn(token);
}

export function SignInScreen() {
  const { t } = useTranslation();
  const initialPhone = useSessionStore(({ expiredPhone }) => expiredPhone ?? '');
  const [method, setMethod] = useState<Method>('sms');
  const smsFlow = usePhoneCode({ purpose: 'login', initialPhone, onVerified: completeSignIn });
  const passwordFlow = usePasswordSignIn();

  /** Carries the typed number over, unless a code has already been sent to the SMS tab's number. */
  function selectMethod(newMethod: Method) {
    if (newMethod === method) return;
    if (newMethod === 'password') {
      passwordFlow.form.reset({ phone: smsFlow.phoneForm.getValues('phone'), password: '' });
    } else if (!smsFlow.challenge) {
      smsFlow.phoneForm.reset({ phone: passwordFlow.form.getValues('phone') });
    }
    setMethod(newMethod);
  }

  const submitButton =
    method === 'sms' ? (
      <PhoneCodeButton flow={smsFlow} verifyLabel={t('auth.signIn')} />
    ) : (
      <Button
        label={t('auth.signIn')}
        onPress={passwordFlow.submit}
        isLoading={passwordFlow.isSubmitting}
        requiresConnection
      />
    );
  return (
    <SignInFrame submitButton={submitButton}>
      <SegmentedControl
        accessibilityLabel={t('auth.method')}
        options={METHODS.map((value) => ({ value, label: t(`auth.methods.${value}`) }))}
        value={method}
        onChange={selectMethod}
      />
      {method === 'sms' ? (
        <PhoneCodeFields flow={smsFlow} isOwnPhone />
      ) : (
        <PasswordSignInFields flow={passwordFlow} />
      )}
    </SignInFrame>
  );
}
