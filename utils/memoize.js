/** Caches the latest result of `compute` and returns it while every argument keeps its reference. */
export function memoizeLatest(compute) {
  let latestArguments = null;
  let latestResult;
  return (...currentArguments) => {
    const isCached = latestArguments?.every((value, index) => value === currentArguments[index]);
    if (!isCached) {
      latestResult = compute(...currentArguments);
      latestArguments = currentArguments;
    }
    return latestResult;
  };
}

/** Caches `compute(record)` for as long as the immutable `record` is reachable. */
export function memoizeByReference(compute) {
  const resultsByRecord = new WeakMap();
  return (record) => {
    if (!resultsByRecord.has(record)) {
      resultsByRecord.set(record, compute(record));
    }
    return resultsByRecord.get(record);
  };
}
