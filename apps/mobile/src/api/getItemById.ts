import { ApiError } from './ApiError';

/** Selects one item of a complete list. A missing item fails as a request for it would. */
export function getItemById<Item extends { readonly id: string }>(
  items: readonly Item[],
  id: string
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found', { status: 404 });
  return item;
}
