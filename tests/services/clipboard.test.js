import { getStringAsync } from 'expo-clipboard';

import { createClipboard } from '../../services/clipboard.js';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

it('resolves to the clipboard text', async () => {
  getStringAsync.mockResolvedValueOnce('1. 小明');
  await expect(createClipboard().readText()).resolves.toBe('1. 小明');
});

it('resolves to an empty string when the clipboard is unreadable', async () => {
  getStringAsync.mockRejectedValueOnce(new Error('Permission denied'));
  await expect(createClipboard().readText()).resolves.toBe('');
});
