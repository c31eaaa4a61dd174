import { api, ApiError, type Document } from '@/api';
import { playHaptic, showToast } from '@/feedback';
import { getTranslator } from '@/i18n';

import { cacheSavedDocument, invalidateDocuments } from '../queries';
import { resolvers, type Confirmations } from './resolvers.registry';

/** Covers the server's wait for the series and its calls to the integrator. */
export const ISSUE_TIMEOUT_MS = 120_000;

/** Repeats `sendRequest` after each refusal that the user resolves. Returns null if the user declines. */
export async function sendWithConfirmations<Result>(
  id: string,
  sendRequest: (confirmations: Confirmations) => Promise<Result>,
  confirmations: Confirmations = {}
): Promise<Result | null> {
  try {
    return await sendRequest(confirmations);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const resolveError = resolvers[error.code];
    if (!resolveError) throw error;
    const answer = await resolveError(error, id);
    return answer && sendWithConfirmations(id, sendRequest, { ...confirmations, ...answer });
  }
}

/** Issues a draft or retries a failed document. Returns its new state, or null if the user declined a question. */
export async function issueDocument({
  id,
  version,
}: Pick<Document, 'id' | 'version'>): Promise<Document | null> {
  const result = await sendWithConfirmations(id, (confirmations) =>
    api.post('/documents/{id}/issue', {
      path: { id },
      body: { ...confirmations, expected_version: version },
      timeoutMs: ISSUE_TIMEOUT_MS,
    })
  ).catch((error: unknown) => {
    // Before the error, the server may have updated the registration or issued the document.
    invalidateDocuments();
    throw error;
  });
  if (!result) return null;
  cacheSavedDocument(result);
  if (result.status === 'issued')
    showToast(getTranslator().t(`documents.types.${result.doc_type}.issued`));
  else playHaptic('error');
  return result;
}
