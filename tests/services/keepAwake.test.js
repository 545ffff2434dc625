import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from '../../services/keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (methodName, libraryFunction) => {
  it('passes the tag', async () => {
    await createKeepAwake()[methodName]('session');
    expect(libraryFunction).toHaveBeenLastCalledWith('session');
  });

  it('resolves when the library rejects', async () => {
    libraryFunction.mockRejectedValueOnce(new Error('The current activity is unavailable'));
    await expect(createKeepAwake()[methodName]('session')).resolves.toBeUndefined();
  });
});
