import { createFakeAppearance } from '../fakes/index.js';

/** The fake, which also themes the page background and the scroll bars. */
export function createBrowserAppearance() {
  const fakeAppearance = createFakeAppearance();
  return {
    ...fakeAppearance,
    apply({ appearance, backgroundColor }) {
      const colorScheme = appearance === 'system' ? 'light dark' : appearance;
      Object.assign(document.documentElement.style, { backgroundColor, colorScheme });
      return fakeAppearance.apply({ appearance, backgroundColor });
    },
  };
}
