export function createFakeSplashScreen() {
  let isVisible = true;
  return {
    isVisible: () => isVisible,
    hide() {
      isVisible = false;
    },
  };
}
