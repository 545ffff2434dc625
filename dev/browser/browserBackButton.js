import { createFakeBackButton } from '../fakes/index.js';

/** The fake, pressed by the Escape key. */
export function createBrowserBackButton() {
  const backButton = createFakeBackButton();
  document.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape' && !event.isComposing) {
        backButton.press();
      }
    },
    // A focused TextInput stops its key events from bubbling.
    { capture: true },
  );
  return backButton;
}
