import { useTranslation } from '@/i18n';
import { signIn, useSessionStore } from '@/session';

import { PhoneCodeButton, PhoneCodeFields } from './PhoneCodeFields';
import { SignInFrame } from './SignInFrame';
import { usePhoneCode, type VerifiedCode } from './usePhoneCode';

async function completeSignIn({ token }: VerifiedCode): Promise<void> {
  if (token === undefined) throw new Error('POST /auth/verify returned no token for purpose=login');
  await signIn(token);
}

export function SignInScreen() {
  const { t } = useTranslation();
  const initialPhone = useSessionStore(({ expiredPhone }) => expiredPhone ?? '');
  const flow = usePhoneCode({ purpose: 'login', initialPhone, onVerified: completeSignIn });
  return (
    <SignInFrame submitButton={<PhoneCodeButton flow={flow} verifyLabel={t('auth.signIn')} />}>
      <PhoneCodeFields flow={flow} isOwnPhone />
    </SignInFrame>
  );
}
