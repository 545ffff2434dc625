import { getStringAsync } from 'expo-clipboard';

export function createClipboard() {
  return {
    /** Resolves to "" when the clipboard is empty or unreadable, which iOS does not tell apart. */
    readText: () => getStringAsync().catch(() => ''),
  };
}
