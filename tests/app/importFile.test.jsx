import { screen } from '@testing-library/react-native';

import { MAX_ROSTER_BYTES } from '../../constants/limits.js';
import { getAlert, getHeading, getLabels, tap, tapRadio, tapTab } from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';

/** "姓名\n小明\n" in Big5. */
const BIG5_BYTES = Uint8Array.of(0xa9, 0x6d, 0xa6, 0x57, 0x0a, 0xa4, 0x70, 0xa9, 0xfa, 0x0a);
const WINDOWS_1252_BYTES = Uint8Array.from('name\nZoë\n', (character) => character.charCodeAt(0));

async function chooseFile(file) {
  const { files } = await renderApp();
  files.setPickedFile(file);
  await tapTab('Contacts');
  await tap('Choose file');
}

const getContactLabels = () => getLabels('button', /, Rating \d+$/);

it('imports contacts from a CSV file', async () => {
  await chooseFile({ name: 'club.csv', content: '\uFEFFName;Rating\r\nAda;8\r\n小安;3\r\n' });

  await tap('Add 2 contacts');

  expect(getContactLabels()).toEqual(['Ada, Rating 8', '小安, Rating 3']);
});

it('reverts an import of contacts with one Undo', async () => {
  await chooseFile({ name: 'club.txt', content: 'Ada\nBen' });
  await tap('Add 2 contacts');

  await tap('Undo');

  expect(getHeading('No contacts yet')).toBeVisible();
});

it.each([
  ['Big5 (Chinese)', BIG5_BYTES, '小明'],
  ['Windows-1252 (Western)', WINDOWS_1252_BYTES, 'Zoë'],
])(
  'names the cause of unreadable text, and decodes it as %s',
  async (encodingName, content, expectedName) => {
    await chooseFile({ name: 'club.csv', content });
    expect(getAlert(/the file is in another text encoding/)).toBeVisible();

    await tapRadio(encodingName);
    await tap('Add 1 contact');

    expect(getContactLabels()).toEqual([`${expectedName}, Rating 5`]);
  },
);

it.each([
  [{ name: 'club.xlsx' }, /^A \.xlsx file cannot be read\. Save it as CSV/],
  [{ size: MAX_ROSTER_BYTES + 1 }, /^That is over the limit of 1 MB/],
  [{ shouldFailRead: true }, /^Could not read that file/],
])('refuses the file %j and names the cause', async (fields, expectedMessage) => {
  await chooseFile({ name: 'club.csv', content: 'Ada', ...fields });

  expect(getAlert(expectedMessage)).toBeVisible();
  expect(getHeading('No contacts yet')).toBeVisible();
});

it('does nothing when the file picker is cancelled', async () => {
  await chooseFile(null);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getHeading('No contacts yet')).toBeVisible();
});
