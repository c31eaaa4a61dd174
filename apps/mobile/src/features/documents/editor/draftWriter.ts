import { randomUUID } from 'expo-crypto';

import { api, hasErrorCode, type Document, type DocumentFields, type NewDocument } from '@/api';

import { sendWithConfirmations } from '../issuing/issueDocument';
import type { Confirmations } from '../issuing/resolvers.registry';
import { cacheSavedDocument } from '../queries';

/** Saves the fields and returns the draft, or null if the user declined a rule warning. */
export type DraftWriter = (fields: DocumentFields) => Promise<Document | null>;

/** Creates a writer whose calls all address one document, so that no retry creates a second one. */
export function createDraftWriter(
  origin: Pick<NewDocument, 'doc_type' | 'bank_movement_id'>,
  draft?: Document
): DraftWriter {
  const id = draft?.id ?? randomUUID();
  let saved = draft;
  let savedFieldsJson: string | undefined;

  async function sendFields(
    fields: DocumentFields,
    { acknowledged_rule_ids }: Confirmations
  ): Promise<Document> {
    if (!saved) {
      try {
        return await api.post('/documents', {
          body: { ...origin, id, fields, acknowledged_rule_ids },
        });
      } catch (error) {
        // id_conflict: an earlier request, whose response was lost, created version 1 with other fields.
        if (!hasErrorCode(error, 'id_conflict')) throw error;
      }
    }
    const body = { expected_version: saved?.version ?? 1, fields, acknowledged_rule_ids };
    return api.put('/documents/{id}', { path: { id }, body });
  }

  return async (fields) => {
    const fieldsJson = JSON.stringify(fields);
    if (saved && fieldsJson === savedFieldsJson) return saved;
    const result = await sendWithConfirmations(id, (confirmations) =>
      sendFields(fields, confirmations)
    );
    if (result) {
      saved = result;
      savedFieldsJson = fieldsJson;
      cacheSavedDocument(result);
    }
    return result;
  };
}
