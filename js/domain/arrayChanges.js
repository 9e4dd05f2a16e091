// A save replaces a few records of thousands. These functions compare by identity, so they read no unchanged record.

/** Returns the number of items that both arrays start with, and the number of further items that both end with. */
function countCommonItems(previousItems, items) {
  const maxCommonCount = Math.min(previousItems.length, items.length);
  let startCount = 0;
  while (startCount < maxCommonCount && previousItems[startCount] === items[startCount]) {
    startCount += 1;
  }
  let endCount = 0;
  while (
    startCount + endCount < maxCommonCount &&
    previousItems[previousItems.length - 1 - endCount] === items[items.length - 1 - endCount]
  ) {
    endCount += 1;
  }
  return {startCount, endCount};
}

/** Returns the items of each array between their common start and their common end, and the index of the first. */
function findChangedRange(previousItems, items) {
  const {startCount, endCount} = countCommonItems(previousItems, items);
  return {
    startIndex: startCount,
    removedItems: previousItems.slice(startCount, previousItems.length - endCount),
    addedItems: items.slice(startCount, items.length - endCount),
  };
}

/** Returns the items that only `previousItems` has, and those that only `items` has. Neither may repeat an item. */
export function findChangedItems(previousItems, items) {
  const range = findChangedRange(previousItems, items);
  // The changes of a bulk edit are scattered, so most items of the range are in both arrays.
  const removedItems = new Set(range.removedItems);
  const addedItems = range.addedItems.filter((item) => !removedItems.delete(item));
  return {removedItems: Array.from(removedItems), addedItems};
}

/** Returns `filterItems(items)`, which calls `isIncluded` only for the items that differ from its previous call's. */
export function createIncrementalFilter(isIncluded) {
  let previousItems = [];
  let inclusionFlags = [];
  return function filterItems(items) {
    const {startIndex, removedItems, addedItems} = findChangedRange(previousItems, items);
    const endFlags = inclusionFlags.slice(startIndex + removedItems.length);
    inclusionFlags = inclusionFlags.slice(0, startIndex).concat(addedItems.map(isIncluded), endFlags);
    previousItems = items;
    return items.filter((_item, index) => inclusionFlags[index]);
  };
}
