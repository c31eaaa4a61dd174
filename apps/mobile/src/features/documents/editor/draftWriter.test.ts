import { ApiError } from '@/api';
import { buildDraft, mockApi } from '@/testing';

import { createDraftWriter } from './draftWriter';

test('an edit after a lost response updates the same document', async () => {
  const writeDraft = createDraftWriter({ doc_type: 'invoice' });
  const creations = mockApi('post', '/documents', new ApiError('id_conflict', { status: 409 }));
  const updates = mockApi('put', '/documents/{id}', buildDraft());

  await writeDraft({ branch_id: 'branch', contact_id: 'contact', lines: [] });

  expect(updates).toMatchObject([{ path: { id: creations[0]?.body.id } }]);
});
