import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { api } from '@/api';
import { showToast } from '@/feedback';
import { FormScreen, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { useActiveBranch } from '@/session';

import { invalidateTeam } from './queries';
import { userSchema } from './schema';
import { UserFormFields } from './UserFormFields';

export function NewUserScreen() {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const activeBranch = useActiveBranch();
  const form = useSchemaForm(userSchema, {
    fields: { name: '', phone: '', role: 'staff', branch_ids: [activeBranch.id] },
  });
  return (
    <FormScreen
      title={t('team.user.newTitle')}
      form={form}
      onSubmit={async ({ fields }, leaveScreen) => {
        await api.post('/users', { body: { id, fields } });
        invalidateTeam();
        showToast(t('team.user.added', { name: fields.name }));
        leaveScreen();
      }}>
      <UserFormFields control={form.control} phoneHint={t('team.user.phoneHint')} />
    </FormScreen>
  );
}
