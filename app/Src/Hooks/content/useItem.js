import { useCallback } from 'react';
import { COLLECTION_OF } from '#protocol/content';
import { useCurrentLodge } from '../useCurrentLodge';
import { useRecord } from '../useRecord';

/** Undefined once the item is withdrawn or above his degree. */
export function useItem(itemType, itemId) {
  const pick = useCallback((items) => items.find(({ id }) => id === itemId), [itemId]);
  return useRecord(useCurrentLodge().lodgeId, COLLECTION_OF[itemType], pick);
}
