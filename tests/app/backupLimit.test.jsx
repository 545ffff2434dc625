import { getAlert, tap, tapTab } from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';

jest.mock('../../constants/limits.js', () => ({
  ...jest.requireActual('../../constants/limits.js'),
  BYTES_PER_MEGABYTE: 1,
  MAX_BACKUP_BYTES: 100,
}));

it('writes no backup that is too large to restore', async () => {
  const { files } = await renderApp({ seed: (seeder) => seeder.addSession({ playerCount: 4 }) });
  await tapTab('Settings');

  await tap('Save a backup');

  expect(getAlert(/^The backup would be over the limit of 100 MB/)).toBeOnTheScreen();
  expect(files.exportedFiles.size).toBe(0);
});
