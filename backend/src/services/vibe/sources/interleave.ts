/** The first item of every list, then the second of every list, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  const maxLength = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  ).flat();
}

/** Interleaves the results of several searches, and keeps each id once. */
export function mergeResultPages<Item extends { id: string }>(pages: { items: Item[] }[]): Item[] {
  const items = interleaveLists(pages.map((page) => page.items));
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
