import { useEffect, useState } from 'react';

import type { BankMovement } from '@/api';
import { playHaptic } from '@/feedback';

import { canCreateDocument, isIncoming } from './movement';
import type { useMovements } from './queries';
import { updateFilters } from './useMovementFilters';

/** The limit of one bulk request. */
const MAX_SELECTION_COUNT = 500;

/** The selected movements. One that leaves the list or gets a document leaves the selection too. */
export function useMovementSelection(query: ReturnType<typeof useMovements>) {
  const { data: movements = [], fetchNextPage } = query;
  // `uninvoiced` also selects the matching movements of pages that load later.
  const [selection, setSelection] = useState<ReadonlySet<string> | 'uninvoiced'>();
  const selected = movements
    .filter(canCreateDocument)
    .filter((movement) =>
      selection === 'uninvoiced'
        ? isIncoming(movement) && !movement.is_exempt
        : selection?.has(movement.id)
    )
    .slice(0, MAX_SELECTION_COUNT);
  const isLoading =
    selection === 'uninvoiced' &&
    !query.isError &&
    (query.isPlaceholderData || (query.hasNextPage && movements.length < MAX_SELECTION_COUNT));
  const shouldFetch = isLoading && query.fetchStatus === 'idle';

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage, movements.length]);

  function selectUninvoiced() {
    playHaptic('selection');
    updateFilters({ uninvoiced: 'true' });
    setSelection('uninvoiced');
  }

  function replaceSelection(newSelection: readonly BankMovement[]) {
    playHaptic('selection');
    setSelection(new Set(newSelection.slice(0, MAX_SELECTION_COUNT).map(({ id }) => id)));
  }

  return {
    isActive: selection !== undefined,
    isLoading,
    selected,
    startSelection: () => replaceSelection([]),
    endSelection: () => setSelection(undefined),
    selectUninvoiced,
    toggleMovement: (movement: BankMovement) =>
      replaceSelection(
        selected.includes(movement)
          ? selected.filter((other) => other !== movement)
          : [...selected, movement]
      ),
  };
}
