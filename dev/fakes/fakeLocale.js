export function createFakeLocale(initialLocale = 'en') {
  let deviceLocale = initialLocale;
  return {
    getDeviceLocale: () => deviceLocale,
    setDeviceLocale(locale) {
      deviceLocale = locale;
    },
  };
}
