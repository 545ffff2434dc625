import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** Both methods resolve the same way whether the host shared or cancelled. */
export function createSharing() {
  return {
    async shareFile(uri, format) {
      try {
        await shareAsync(uri, FILE_TYPES[format]);
      } catch (error) {
        // On Android, the second call of a double tap rejects while the first share sheet is open.
        if (error.code !== 'ERR_SHARING_IN_PROGRESS') {
          throw error;
        }
      }
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
