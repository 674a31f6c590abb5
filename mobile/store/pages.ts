import type { InfiniteData } from '@reduxjs/toolkit/query/react';
import type { Page } from '@zagaye/contract';

interface Paged<Item> {
  pages: Page<Item>[];
}

export const isPaged = (data: unknown): data is InfiniteData<unknown, unknown> =>
  'pageParams' in Object(data);

export const itemsOf = <Item>(list: Paged<Item> | undefined): Item[] =>
  list?.pages.flatMap((page) => page.items) ?? [];

/** Swaps in a row's new version, inside `updateQueryData`. False if the list does not hold it. */
export function replaceItem<Item extends { id: string }>(draft: Paged<Item>, item: Item): boolean {
  for (const { items } of draft.pages) {
    const index = items.findIndex(({ id }) => id === item.id);
    if (index === -1) continue;
    items[index] = item;
    return true;
  }
  return false;
}

/** Inserts `item` into a newest-first list, unless it belongs on a page that is not loaded. */
export function insertItem<Item extends { createdAt: string }>(draft: Paged<Item>, item: Item) {
  const isOlder = (other: Item) => other.createdAt <= item.createdAt;
  const page = draft.pages.find(({ items, nextCursor }) => items.some(isOlder) || !nextCursor);
  page?.items.splice(page.items.filter((other) => !isOlder(other)).length, 0, item);
}
