import KeyRound from 'lucide-react-native/icons/key-round';
import { z } from 'zod';

import { api, invalidateResources } from '@/api';
import { Row, RowGroup } from '@/components';
import { showToast } from '@/feedback';
import { createTextSchema, FormScreen, PasswordField, TextField, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';

const credentialsSchema = z.object({
  client_id: createTextSchema(200),
  client_secret: createTextSchema(500),
});

export function MysoftAccountScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(credentialsSchema, { client_id: '', client_secret: '' });

  return (
    <FormScreen
      title={t('integrator.provider')}
      form={form}
      submitLabel={t('integrations.checkAndConnect')}
      errorFields={{ integrator_credentials_rejected: 'client_secret' }}
      onSubmit={async (body, leaveScreen) => {
        await api.put('/integrations/einvoice', { body });
        invalidateResources('integrations');
        showToast(t('integrator.connectionDone'));
        leaveScreen();
      }}>
      <RowGroup>
        <Row
          icon={KeyRound}
          tone="accent"
          title={t('integrator.accessKey')}
          subtitle={t('integrator.instructions')}
        />
      </RowGroup>
      <TextField
        control={form.control}
        name="client_id"
        label={t('integrator.clientId')}
        autoCapitalize="none"
        autoComplete="off"
        isMonospaced
      />
      <PasswordField
        control={form.control}
        name="client_secret"
        label={t('integrator.clientSecret')}
        hint={t('integrations.secretHint')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
