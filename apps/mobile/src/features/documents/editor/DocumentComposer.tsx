import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import type { Document } from '@/api';
import { IconButton } from '@/components';
import { showToast } from '@/feedback';
import { useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { useDiscardGuard } from '@/navigation';

import { deleteDraft } from '../deleteDraft';
import { issueDocument } from '../issuing/issueDocument';
import { PreviewStep } from '../preview/PreviewStep';
import {
  buildFields,
  createDocumentSchema,
  type DocumentValues,
  type ValidDocument,
} from './documentSchema';
import { createDraftWriter } from './draftWriter';
import { EditorStep } from './EditorStep';
import type { DocumentSetup } from './setup';

interface DocumentComposerProps {
  readonly title: string;
  readonly setup: DocumentSetup;
  readonly initialValues: DocumentValues;
  readonly draft?: Document;
}

/** Owns the form that the editor and the preview share. Nothing is stored before Save or Issue. */
export function DocumentComposer({ title, setup, initialValues, draft }: DocumentComposerProps) {
  const { t } = useTranslation();
  const [schema] = useState(() => createDocumentSchema(setup.docType));
  const [writeDraft] = useState(() =>
    createDraftWriter({ doc_type: setup.docType, bank_movement_id: setup.movement?.id }, draft)
  );
  // Holds the values with which the preview was opened. A complete new document starts there.
  const [previewed, setPreviewed] = useState(() =>
    draft ? undefined : schema.safeParse(initialValues).data
  );
  const form = useSchemaForm(schema, initialValues);
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveDraft(content: ValidDocument) {
    if (!(await writeDraft(buildFields(content)))) return;
    showToast(t('documents.draftSaved'));
    leaveScreen();
  }

  async function saveAndIssue(content: ValidDocument) {
    const saved = await writeDraft(buildFields(content));
    if (!saved) return;
    form.reset(form.getValues());
    if (await issueDocument(saved)) {
      leaveScreen(() =>
        router.dismissTo({ pathname: '/documents/[id]', params: { id: saved.id } })
      );
    } else {
      showToast(t('documents.draftSaved'));
    }
  }

  if (previewed) {
    return (
      <PreviewStep
        setup={setup}
        form={form}
        original={previewed}
        onBack={() => setPreviewed(undefined)}
        onIssue={saveAndIssue}
      />
    );
  }
  const deleteButton = draft && (
    <IconButton
      icon={Trash}
      label={t('documents.deletion.action')}
      className="-mr-2.5"
      onPress={async () => {
        if (await deleteDraft(draft)) leaveScreen(() => router.dismissAll());
      }}
    />
  );
  return (
    <EditorStep
      title={title}
      actions={deleteButton}
      setup={setup}
      form={form}
      onPreview={setPreviewed}
      onSaveDraft={saveDraft}
    />
  );
}
