import type { InfiniteData } from '@tanstack/react-query'

interface Page<Item> {
  items: Item[]
  nextCursor?: string
}

/** Spread into the options of `useInfiniteQuery` for a cursor-paged list; `pageParam` is then the cursor. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor?: string }) => lastPage.nextCursor,
}

/** The `select` of an infinite query whose screen needs one flat list. */
export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items)
}

/** Follows the cursors of a list that the screen needs whole. */
export async function fetchAllPages<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await fetchPage(cursor)
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}
