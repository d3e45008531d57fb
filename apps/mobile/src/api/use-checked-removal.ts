import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import type { Page } from '@portal/contract/pagination';
import type { CacheUpdate } from './cache-updates';
import type { DataChange } from './data-changes';
import { useCheckedAction, type CheckedAction } from './use-checked-action';

interface Removal<Item> {
  change: DataChange;
  deleteItem: (api: ApiClient, id: string) => Promise<void>;
  listItems: (api: ApiClient) => Promise<Page<Item>>;
  /** Applies `removeItem` to the cached response of `listItems`. */
  updateList: (removeItem: (page: Page<Item>) => Page<Item>) => CacheUpdate;
  onRemoved: (item: Item) => void;
}

/** `useCheckedAction` for deleting an item of a one-page list. An item that is gone already is a success. */
export function useCheckedRemoval<Item extends { id: string }>({
  change,
  deleteItem,
  listItems,
  updateList,
  onRemoved,
}: Removal<Item>): CheckedAction<Item> {
  return useCheckedAction<Item, { isRemoved: boolean }>({
    change,
    sendRequest: async (api, { id }) => {
      await deleteItem(api, id).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
      return { isRemoved: true };
    },
    readRecord: async (api, { id }) => ({
      isRemoved: (await listItems(api)).items.every((item) => item.id !== id),
    }),
    hasChange: ({ isRemoved }) => isRemoved,
    buildCacheUpdates: (_output, { id }) => [
      updateList((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
    ],
    onSuccess: (_output, item) => onRemoved(item),
  });
}
