/** As on a device, an empty clipboard and a denied paste permission both read as "". */
export function createFakeClipboard(initialText = '') {
  let clipboardText = initialText;
  return {
    readText: async () => clipboardText,
    setText(text) {
      clipboardText = text;
    },
  };
}
