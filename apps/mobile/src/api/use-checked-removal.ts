import type { ApiClient } from '@portal/contract/api-client';
import type { Page } from '@portal/contract/pagination';
import type { CacheUpdate } from './cache-updates';
import type { DataChange } from './data-changes';
import type { CheckedAction } from './use-checked-action';
import { useCheckedDeletion } from './use-checked-deletion';

interface Removal<Item> {
  change: DataChange;
  deleteItem: (api: ApiClient, id: string) => Promise<void>;
  listItems: (api: ApiClient) => Promise<Page<Item>>;
  /** Applies `removeItem` to the cached response of `listItems`. */
  updateList: (removeItem: (page: Page<Item>) => Page<Item>) => CacheUpdate;
  onRemoved: (item: Item) => void;
}

/** `useCheckedDeletion` for an item of a one-page list. */
export function useCheckedRemoval<Item extends { id: string }>({
  change,
  deleteItem,
  listItems,
  updateList,
  onRemoved,
}: Removal<Item>): CheckedAction<Item> {
  return useCheckedDeletion<Item>({
    change,
    sendRequest: (api, { id }) => deleteItem(api, id),
    readRecord: async (api, { id }) => (await listItems(api)).items.find((item) => item.id === id),
    buildCacheUpdates: (_output, { id }) => [
      updateList((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
    ],
    onSuccess: (_output, item) => onRemoved(item),
  });
}
