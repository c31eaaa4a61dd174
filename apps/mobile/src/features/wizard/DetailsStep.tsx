import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import type { KnownDetails } from '@/api';
import { Button, Chip, StepHeading } from '@/components';
import { allowEmpty, createTextSchema, TextField, useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

import { updateFields } from './draft';
import { ReturningCustomerCard } from './ReturningCustomerCard';
import type { StepProps } from './steps';
import { StepScreen } from './StepScreen';

const detailsSchema = z.object({
  address: allowEmpty(createTextSchema(500)),
  occupation: allowEmpty(createTextSchema(100)),
});

const COMMON_OCCUPATIONS = [
  'retired',
  'homemaker',
  'civilServant',
  'worker',
  'shopkeeper',
  'student',
] as const;

export function DetailsStep({ draft, navigation, onComplete }: StepProps) {
  const { t } = useTranslation();
  const { identity, address = '', occupation = '', phone } = draft.fields;
  const form = useSchemaForm(detailsSchema, { address, occupation });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [addressText, occupationText] = useWatch({ control, name: ['address', 'occupation'] });
  const isBlank = addressText.trim() === '' && occupationText.trim() === '';
  const occupations = COMMON_OCCUPATIONS.map((name) => t(`wizard.details.occupations.${name}`));
  const [knownDetails, setKnownDetails] = useState<KnownDetails>();
  const { submit } = useSubmit(form, (details) =>
    onComplete(updateFields(draft, { ...details, phone: phone ?? knownDetails?.phone }))
  );

  function applyKnownDetails(details: KnownDetails) {
    setKnownDetails(details);
    if (details.address) form.setValue('address', details.address, { shouldDirty: true });
    if (details.occupation) form.setValue('occupation', details.occupation, { shouldDirty: true });
  }

  return (
    <StepScreen
      {...navigation}
      hasChanges={isDirty}
      onLater={submit}
      footer={<Button label={t('common.next')} onPress={submit} isDisabled={isBlank} />}>
      <StepHeading title={t('wizard.details.title')} message={t('wizard.details.message')} />
      {address === '' && occupation === '' && !knownDetails && (
        <ReturningCustomerCard draftId={draft.id} identity={identity} onUse={applyKnownDetails} />
      )}
      <TextField
        control={control}
        name="address"
        label={t('identity.items.address')}
        placeholder={t('wizard.details.addressPlaceholder')}
        autoCapitalize="words"
        // Autofill would offer the address of the phone's owner, not the customer's.
        autoComplete="off"
        multiline
      />
      <TextField
        control={control}
        name="occupation"
        label={t('identity.items.occupation')}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <View className="-mt-2 flex-row flex-wrap gap-x-2">
        {occupations.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === occupationText}
            onPress={() =>
              form.setValue('occupation', label, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
    </StepScreen>
  );
}
