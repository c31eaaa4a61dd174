import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { api, type Branch } from '@/api';
import { showToast } from '@/feedback';
import { FormScreen, TextField, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { invalidateTeam } from './queries';
import { branchSchema } from './schema';

export function NewBranchScreen() {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  return (
    <BranchEditor
      title={t('team.branch.newTitle')}
      initialName=""
      saveName={(name) => api.post('/branches', { body: { id, name } })}
    />
  );
}

export function EditBranchScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const branch = useProfile().branches.find((candidate) => candidate.id === id);

  if (!branch) return <Redirect href="/branches" />;
  return (
    <BranchEditor
      title={t('team.branch.editTitle')}
      initialName={branch.name}
      saveName={(name) => api.put('/branches/{id}', { path: { id }, body: { name } })}
    />
  );
}

interface BranchEditorProps {
  readonly title: string;
  readonly initialName: string;
  readonly saveName: (name: string) => Promise<Branch>;
}

function BranchEditor({ title, initialName, saveName }: BranchEditorProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(branchSchema, { name: initialName });
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={async ({ name }, leaveScreen) => {
        await saveName(name);
        invalidateTeam();
        showToast(t('common.saved'));
        leaveScreen();
      }}>
      <TextField
        control={form.control}
        name="name"
        label={t('team.branch.name')}
        hint={t('team.branch.hint')}
        autoCapitalize="words"
        autoFocus={initialName === ''}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
