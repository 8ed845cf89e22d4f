/** `endIndex` is exclusive. */
type IndexRange = { startIndex: number; endIndex: number };

/** Returns each maximal range of consecutive items that satisfy `predicate`. */
export function findIndexRanges<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => boolean,
): IndexRange[] {
  const ranges: IndexRange[] = [];
  items.forEach((item, index) => {
    if (!predicate(item, index)) return;

    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === index) lastRange.endIndex += 1;
    else ranges.push({ startIndex: index, endIndex: index + 1 });
  });
  return ranges;
}
