/** Returns a Map from each item's id to the item. */
export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a Map from each key to its items. Keys and items keep their order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the value of `key` in `map`. A missing key first gets the result of `createValue()`. */
export function getOrInsert(map, key, createValue) {
  return map.get(key) ?? map.set(key, createValue()).get(key);
}

/** Keeps the first item for each key. */
export function removeDuplicates(items, getKey) {
  return Array.from(groupItems(items, getKey).values(), (group) => group[0]);
}

/** Returns the distinct keys of `items`, most frequent first. Ties keep their order of first appearance. */
export function rankByFrequency(items, getKey) {
  return Array.from(groupItems(items, getKey))
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([key]) => key);
}

/** Returns the items before the first that fails `isIncluded`. */
export function takeWhile(items, isIncluded) {
  const endIndex = items.findIndex((item) => !isIncluded(item));
  return endIndex < 0 ? items : items.slice(0, endIndex);
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Merges two arrays that are each sorted by `compare`, in linear time. */
export function mergeSorted(first, second, compare) {
  const merged = [];
  let firstIndex = 0;
  for (const item of second) {
    while (firstIndex < first.length && compare(first[firstIndex], item) <= 0) {
      merged.push(first[firstIndex++]);
    }
    merged.push(item);
  }
  return merged.concat(first.slice(firstIndex));
}

/** Caches the results of a one-argument function, for a pass over records that repeat a few values. */
export function memoizeByArgument(computeResult) {
  const results = new Map();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined && !results.has(argument)) {
      result = computeResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}

/** Returns `items` without `item` if they include it, and otherwise with it appended. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function pickFields(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** Compares JSON values. An absent value equals null. */
export function isSameValue(first, second) {
  return first === second || JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns `record` without the fields that are null or undefined. */
export function omitNullFields(record) {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null && value !== undefined));
}
