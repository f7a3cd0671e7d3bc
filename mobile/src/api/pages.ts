import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

export function getItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function mapItems<Item>(data: PagedData<Item>, mapItem: (item: Item) => Item): PagedData<Item> {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(mapItem) })) };
}
