import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button, RowGroup, StepHeading } from '@/components';
import { PhoneCodeButton, PhoneCodeFields, usePhoneCode } from '@/features/auth';
import { isForeigner, PhoneRow } from '@/features/identity';
import { playHaptic } from '@/feedback';
import { parsePhone } from '@/format';
import { useTranslation } from '@/i18n';

import { updateFields } from './draft';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

export function PhoneStep(props: StepProps) {
  const { draft, navigation, onComplete } = props;
  const { t } = useTranslation();
  const [isEnteringPhone, setIsEnteringPhone] = useState(!draft.isPhoneVerified);
  if (isEnteringPhone) return <PhoneEntry {...props} />;

  return (
    <StepScreen
      {...navigation}
      footer={<Button label={t('common.next')} onPress={() => onComplete(draft)} />}>
      <StepHeading
        title={t('wizard.phone.verifiedTitle')}
        message={t('wizard.phone.verifiedMessage')}
      />
      <RowGroup>
        <PhoneRow phone={draft.fields.phone} isVerified />
      </RowGroup>
      <Button
        label={t('wizard.phone.useAnother')}
        variant="secondary"
        onPress={() => setIsEnteringPhone(true)}
      />
    </StepScreen>
  );
}

function PhoneEntry({ draft, navigation, onComplete }: StepProps) {
  const { t } = useTranslation();

  function completeWithPhone(phone: string | undefined, phoneProof?: string): Promise<void> {
    return onComplete({
      ...updateFields(draft, { phone }),
      phoneProof,
      isPhoneVerified: phoneProof !== undefined,
    });
  }

  const flow = usePhoneCode({
    purpose: 'verification',
    initialPhone: draft.isPhoneVerified ? undefined : draft.fields.phone,
    messageLanguage: isForeigner(draft.fields.identity) ? 'en' : undefined,
    onVerified: ({ phone, phone_proof }) => {
      playHaptic('success');
      return completeWithPhone(phone, phone_proof);
    },
  });
  const { isDirty } = useFormState({ control: flow.phoneForm.control });

  /** Keeps a typed number as unverified, so that only its code is needed later. */
  async function skipVerification() {
    const text = flow.phoneForm.getValues('phone');
    const isBlank = text.trim() === '';
    if (isBlank && draft.isPhoneVerified) await onComplete(draft);
    else if (isBlank || (await flow.phoneForm.trigger())) await completeWithPhone(parsePhone(text));
  }

  return (
    <StepScreen
      {...navigation}
      hasChanges={isDirty}
      onLater={skipVerification}
      footer={<PhoneCodeButton flow={flow} verifyLabel={t('wizard.phone.verify')} />}>
      <StepHeading title={t('wizard.phone.title')} message={t('wizard.phone.message')} />
      <PhoneCodeFields flow={flow} />
    </StepScreen>
  );
}
