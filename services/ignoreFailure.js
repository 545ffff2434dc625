/** Wraps an operation that the app can do without, so that it always resolves to undefined. */
export function ignoreFailure(operation) {
  return async (...parameters) => {
    try {
      await operation(...parameters);
    } catch {
      // The caller has no recovery, and the host nothing to act on.
    }
  };
}
