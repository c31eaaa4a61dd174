import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Button, CODE_LENGTH, CodeInput, ErrorNotice, Text, TextButton } from '@/components';
import { formatCountdown } from '@/format';
import { PhoneField } from '@/forms';
import { useTranslation } from '@/i18n';

import type { PhoneCodeFlow } from './usePhoneCode';

interface FlowProps {
  readonly flow: PhoneCodeFlow;
}

interface PhoneCodeFieldsProps extends FlowProps {
  /** Lets the keyboard suggest this phone's own number. */
  readonly isOwnPhone?: boolean;
}

/** The phone field and, once a code is sent, the focused code field with its resend countdown. */
export function PhoneCodeFields({ flow, isOwnPhone = false }: PhoneCodeFieldsProps) {
  const { t, translateError } = useTranslation();
  const { challenge, sending, codeError } = flow;
  return (
    <View className="gap-5">
      <PhoneField
        control={flow.phoneForm.control}
        name="phone"
        label={t('auth.phoneLabel')}
        autoComplete={isOwnPhone ? 'tel' : 'off'}
        readOnly={challenge !== undefined}
        returnKeyType="send"
        onSubmitEditing={sending.submit}
        trailing={challenge && <TextButton label={t('common.change')} onPress={flow.changePhone} />}
      />
      {challenge && (
        <View>
          <CodeInput
            // Each new code remounts the input, which moves the focus to it.
            key={challenge.sendCount}
            autoFocus
            label={t('auth.codeLabel')}
            value={flow.code}
            onChange={flow.setCode}
            onComplete={flow.verifyCode}
            readOnly={flow.needsNewCode}
            error={codeError ? translateError(codeError) : undefined}
          />
          <ResendStatus flow={flow} />
        </View>
      )}
      <ErrorNotice error={sending.error} />
    </View>
  );
}

function ResendStatus({ flow }: FlowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (flow.resendInSeconds > 0) {
    return (
      <Text variant="caption" color="textSecondary" className="mt-2">
        {t('auth.resendCountdown', { countdown: formatCountdown(flow.resendInSeconds) })}
      </Text>
    );
  }
  if (flow.needsNewCode) return null;
  return (
    <TextButton
      label={t('auth.sendNewCode')}
      onPress={flow.sending.submit}
      isLoading={flow.sending.isSubmitting}
      isDisabled={!isOnline}
      className="self-start"
    />
  );
}

/** The flow's primary action: it sends a code, verifies it, or replaces a locked or expired one. */
export function PhoneCodeButton({
  flow,
  verifyLabel,
}: FlowProps & { readonly verifyLabel: string }) {
  const { t } = useTranslation();
  const { challenge, sending, needsNewCode, code } = flow;

  if (challenge && !needsNewCode) {
    return (
      <Button
        label={verifyLabel}
        onPress={() => flow.verifyCode(code)}
        isLoading={flow.isVerifying}
        isDisabled={code.length < CODE_LENGTH}
        requiresConnection
      />
    );
  }
  return (
    <Button
      label={t(needsNewCode ? 'auth.sendNewCode' : 'auth.sendCode')}
      onPress={sending.submit}
      isLoading={sending.isSubmitting}
      isDisabled={needsNewCode && flow.resendInSeconds > 0}
      requiresConnection
    />
  );
}
