/** After `setShouldFail(true)`, `throwIfFailing` throws until `setShouldFail(false)`. */
export function createFailureSwitch() {
  let shouldFail = false;
  return {
    setShouldFail(value) {
      shouldFail = value;
    },
    throwIfFailing(methodName) {
      if (shouldFail) {
        throw new Error(`${methodName}: simulated failure`);
      }
    },
  };
}
