import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** What is shown over the screens and never stored: a stack of sheets, a toast and a banner. */
export function createOverlayStore() {
  const store = createStore(() => ({ sheets: [], toast: null, announcement: null }));
  const { getState, setState } = store;
  let lastKey = 0;

  function addKey(value) {
    lastKey += 1;
    return { ...value, key: lastKey };
  }

  /** Pushes the sheet `element`. A double tap does not push the same kind of sheet twice. */
  function openSheet(element) {
    const { sheets } = getState();
    if (sheets.at(-1)?.element.type !== element.type) {
      // The input that has the keyboard is about to be covered.
      Keyboard.dismiss();
      setState({ sheets: [...sheets, addKey({ element })], toast: null, announcement: null });
    }
  }

  const actions = {
    openSheet,
    replaceSheet: (element) =>
      setState(({ sheets }) => ({ sheets: [...sheets.slice(0, -1), addKey({ element })] })),
    closeSheet: () => setState(({ sheets }) => ({ sheets: sheets.slice(0, -1) })),
    closeAllSheets: () => setState({ sheets: [] }),
    /** `toast` is `{ message, isError?, action?: { label, onPress } }`. */
    showToast: (toast) => setState({ toast: addKey(toast) }),
    hideToast: () => setState({ toast: null }),
    showAnnouncement: (lines) => setState({ announcement: addKey({ lines }) }),
    hideAnnouncement: () => setState({ announcement: null }),
  };
  return { ...store, actions };
}
