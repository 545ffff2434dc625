import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharing } from '../../services/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const URI = 'file:///cache/exports/players';
const sharing = createSharing();

describe('shareFile', () => {
  it.each([
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
    ['json', { mimeType: 'application/json', UTI: 'public.json' }],
  ])('passes the mimeType and UTI of %s', async (format, expectedOptions) => {
    await sharing.shareFile(URI, format);
    expect(shareAsync).toHaveBeenLastCalledWith(URI, expectedOptions);
  });

  it('resolves when a share sheet is already open', async () => {
    shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' });
    await expect(sharing.shareFile(URI, 'csv')).resolves.toBeUndefined();
  });

  it('rejects on any other failure', async () => {
    shareAsync.mockRejectedValueOnce(new Error('File is unreadable'));
    await expect(sharing.shareFile(URI, 'csv')).rejects.toThrow('File is unreadable');
  });
});

describe('shareText', () => {
  it('shares the text as the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await sharing.shareText('Court 1');
    expect(Share.share).toHaveBeenLastCalledWith({ message: 'Court 1' });
  });

  it('resolves when cancelled', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await expect(sharing.shareText('Court 1')).resolves.toBeUndefined();
  });
});
