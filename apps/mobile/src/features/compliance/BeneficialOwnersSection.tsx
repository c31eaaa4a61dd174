import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { z } from 'zod';

import { api, invalidateResources, type BeneficialOwner } from '@/api';
import {
  Avatar,
  Button,
  ErrorNotice,
  IconButton,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  useDisclosure,
} from '@/components';
import { requestConfirmation } from '@/feedback';
import { useFormatter } from '@/format';
import {
  allowEmpty,
  createDecimalSchema,
  createTextSchema,
  DecimalField,
  nationalIdSchema,
  TextField,
  useSchemaForm,
  useSubmit,
} from '@/forms';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

const ownerSchema = z.object({
  name: createTextSchema(200),
  national_id: allowEmpty(nationalIdSchema),
  share_percent: allowEmpty(createDecimalSchema({ max: '100', maxDecimals: 2 })),
});

interface BeneficialOwnersSectionProps {
  readonly contactId: string;
  readonly owners: readonly BeneficialOwner[];
}

export function BeneficialOwnersSection({ contactId, owners }: BeneficialOwnersSectionProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [newId, setNewId] = useState(randomUUID);
  const form = useSchemaForm(ownerSchema, { name: '', national_id: '', share_percent: '' });
  const { control } = form;
  const { submit, isSubmitting, error } = useSubmit(form, async (fields) => {
    await api.post('/contacts/{id}/beneficial-owners', {
      path: { id: contactId },
      body: { ...fields, id: newId },
    });
    invalidateResources('contacts');
    sheet.close();
    form.reset();
    setNewId(randomUUID());
  });

  return (
    <Section label={t('compliance.owners.title')}>
      {owners.length > 0 && (
        <RowGroup>
          {owners.map((owner) => (
            <OwnerRow key={owner.id} owner={owner} />
          ))}
        </RowGroup>
      )}
      <Button
        label={t('compliance.owners.add')}
        icon={Plus}
        variant="dashed"
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('compliance.owners.add')}>
        <Text color="textSecondary">{t('compliance.owners.definition')}</Text>
        <TextField
          control={control}
          name="name"
          label={t('identity.fullName')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="national_id"
          label={t('identity.fields.national_id')}
          inputMode="numeric"
          isMonospaced
          isOptional
        />
        <DecimalField
          control={control}
          name="share_percent"
          label={t('compliance.owners.share')}
          suffix="%"
          minDecimals={0}
          returnKeyType="done"
          isOptional
        />
        <ErrorNotice error={error} />
        <Button
          label={t('common.save')}
          onPress={submit}
          isLoading={isSubmitting}
          requiresConnection
        />
      </Sheet>
    </Section>
  );
}

function OwnerRow({
  owner: { id, name, national_id, share_percent },
}: {
  readonly owner: BeneficialOwner;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isManager = useIsManager();

  async function removeOwner() {
    const isConfirmed = await requestConfirmation({
      title: t('compliance.owners.removeTitle', { name }),
      confirmLabel: t('common.remove'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/beneficial-owners/{id}', { path: { id } });
    invalidateResources('contacts');
  }

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={national_id}
      trailing={
        share_percent !== undefined && (
          <Text weight="medium">
            {t('compliance.units.percent', { value: formatNumber(share_percent) })}
          </Text>
        )
      }
      action={
        isManager && (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('common.remove')}
            onPress={removeOwner}
            className="-mx-2"
          />
        )
      }
    />
  );
}
