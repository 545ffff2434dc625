export function createFakeBackButton() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    /** As on Android, calls the newest handler first. Returns whether one handled the press. */
    press: () => [...handlers].reverse().some((handler) => handler()),
  };
}
