/** `appliedSettings` records each `{ appearance, backgroundColor }` in order. */
export function createFakeAppearance() {
  const appliedSettings = [];
  return {
    appliedSettings,
    async apply(settings) {
      appliedSettings.push(settings);
    },
  };
}
