import { useState } from 'react';

import type { BankMovement } from '@/api';
import { playHaptic } from '@/feedback';

import { canCreateDocument, isIncoming } from './movement';

/** The limit of one bulk request. */
const MAX_SELECTION_COUNT = 500;

/** The selected movements. One that leaves the list or gets a document leaves the selection too. */
export function useMovementSelection(movements: readonly BankMovement[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const selectable = movements.filter(canCreateDocument);
  const selected = selectable.filter(({ id }) => selectedIds?.has(id));

  function replaceSelection(newSelection: readonly BankMovement[]) {
    playHaptic('selection');
    setSelectedIds(new Set(newSelection.slice(0, MAX_SELECTION_COUNT).map(({ id }) => id)));
  }

  return {
    isActive: selectedIds !== undefined,
    selected,
    startSelection: () => replaceSelection([]),
    endSelection: () => setSelectedIds(undefined),
    selectUninvoiced: () =>
      replaceSelection(
        selectable.filter((movement) => isIncoming(movement) && !movement.is_exempt)
      ),
    toggleMovement: (movement: BankMovement) =>
      replaceSelection(
        selected.includes(movement)
          ? selected.filter((other) => other !== movement)
          : [...selected, movement]
      ),
  };
}
