export function indexById(records) {
  const recordsById = new Map();
  for (const record of records) {
    recordsById.set(record.id, record);
  }
  return recordsById;
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

/**
 * Merges `getChanges(record)` into each record whose id is in `ids`. Other records keep their
 * references, and so does `records` itself when `ids` is empty.
 */
export function updateByIds(records, ids, getChanges) {
  const idSet = new Set(ids);
  if (idSet.size === 0) {
    return records;
  }
  return records.map((record) =>
    idSet.has(record.id) ? { ...record, ...getChanges(record) } : record,
  );
}

export function updateById(records, id, changes) {
  return updateByIds(records, [id], () => changes);
}

/** Removes the items that match `predicate`. Returns `items` itself when none does. */
export function removeWhere(items, predicate) {
  const remainingItems = items.filter((item) => !predicate(item));
  return remainingItems.length === items.length ? items : remainingItems;
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns a Map from each value of `getKey(item)` to its items, in their original order. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key);
    if (group) {
      group.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}
