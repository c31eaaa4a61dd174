import { signOut } from '@/session';
import { mainBranch } from '@/testing';

import { useBulkSources } from './navigation';

test('signing out clears the movements that were selected for a bulk invoice', async () => {
  useBulkSources.setState({
    sources: [{ id: 'movement-1', branchId: mainBranch.id, amount: '100' }],
  });

  await signOut();

  expect(useBulkSources.getState().sources).toEqual([]);
});
