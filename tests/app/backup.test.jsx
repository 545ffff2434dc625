import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '../../constants/limits.js';
import {
  getAlert,
  getHeading,
  getLabels,
  tap,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { relaunchApp, renderApp } from '../support/app/renderApp.jsx';
import { FIRST_FOUR, readStoredValues, startFirstCourt } from '../support/app/seedStorage.js';
import { getSharedFile, renderSession } from '../support/app/sessionHome.js';

function seedClub(seeder) {
  seeder.addSession({ playerCount: 4 });
  seeder.addGroup('Pair', 'fixedPartners', ['Ada', 'Ben']);
  seeder.addTag('Coach', ['Cleo']);
  seeder.playMatch('Court 1', FIRST_FOUR, { scoreA: 21, scoreB: 18 });
  startFirstCourt(seeder);
}

async function renderSettings(options) {
  const services = await renderApp({ seed: seedClub, ...options });
  await tapTab('Settings');
  return services;
}

async function saveBackup(services) {
  await tap('Save a backup');
  return getSharedFile(services).text;
}

async function chooseBackup({ files }, content) {
  files.setPickedFile({ name: 'backup.json', content });
  await tap('Restore a backup');
}

async function addContact(name) {
  await tapTab('Contacts');
  await tap('New contact');
  await typeText('Name', name);
  await tap('Save');
  await tapTab('Settings');
}

describe('a backup', () => {
  it('is one versioned JSON file for the share sheet', async () => {
    const services = await renderSettings();

    await saveBackup(services);

    const { fileName, text } = getSharedFile(services);
    expect(fileName).toBe('RallyRota backup 2027-01-12.json');
    expect(JSON.parse(text).formatVersion).toBe(1);
  });

  it('shows what it holds before anything changes', async () => {
    const services = await renderSettings();

    await chooseBackup(services, await saveBackup(services));

    expect(getAlert('1 session, 4 contacts, 1 group')).toBeVisible();
  });

  it('gives an empty app the same stored data', async () => {
    const oldServices = await renderSettings();
    const text = await saveBackup(oldServices);
    screen.unmount();
    const newServices = await renderSettings({ seed: undefined });

    await chooseBackup(newServices, text);
    await tap('Merge backup');

    const { preferences, ...expectedValues } = readStoredValues(oldServices);
    expect(readStoredValues(newServices)).toMatchObject(expectedValues);
  });

  it('merges what is missing, and reports both counts', async () => {
    const services = await renderSettings();
    const text = await saveBackup(services);
    await tapTab('Sessions');
    await tap('Options for Club Night', 'Delete', 'Delete');
    await addContact('Eli');

    await chooseBackup(services, text);
    await tap('Merge backup');

    expect(
      getAlert(/^Added 1 session, 0 contacts, 0 groups\. .*: 0 sessions, 4 contacts, 1 group\.$/),
    ).toBeVisible();
    expect(readStoredValues(services).contacts).toHaveLength(5);
  });

  it('replaces everything on request', async () => {
    const services = await renderSettings();
    const text = await saveBackup(services);
    const storedValues = readStoredValues(services);
    await addContact('Eli');

    await chooseBackup(services, text);
    await tapRadio('Replace');
    await tap('Replace all data');

    expect(readStoredValues(services)).toEqual(storedValues);
  });

  it.each([
    ['truncated', (text) => text.slice(0, -40), /^This backup is incomplete/],
    ['foreign', () => '{"name":"other"}', /^This file is not a RallyRota backup/],
    [
      'newer',
      (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
      /^This backup is from a newer version/,
    ],
    [
      'damaged',
      (text) => text.replace('"scoreA":21', '"scoreA":-1'),
      /^This backup is damaged at .*scoreA/,
    ],
  ])('is refused when %s, and changes nothing', async (_title, alterText, expectedMessage) => {
    const services = await renderSettings();
    const text = await saveBackup(services);
    const writeCount = services.storage.getWriteCount();

    await chooseBackup(services, alterText(text));

    expect(getAlert(expectedMessage)).toBeVisible();
    expect(services.storage.getWriteCount()).toBe(writeCount);
  });

  it('is refused over 100 MB', async () => {
    const { files } = await renderSettings();
    files.setPickedFile({ name: 'backup.json', content: '{}', size: MAX_BACKUP_BYTES + 1 });

    await tap('Restore a backup');

    expect(getAlert(/^That is over the limit of 100 MB/)).toBeVisible();
  });
});

describe('Delete all data', () => {
  it('names what will be lost, and deletes nothing after "Go back"', async () => {
    const services = await renderSettings();
    const storedValues = readStoredValues(services);

    await tap('Delete all data');
    expect(screen.getByText(/^This deletes 1 session, 4 contacts, 1 group/)).toBeVisible();
    await tap('Go back');

    expect(readStoredValues(services)).toEqual(storedValues);
  });

  it('removes every key, backup keys included, and the exported files', async () => {
    const services = await renderSettings({ scenario: 'corrupt-data', seed: undefined });
    await saveBackup(services);

    await tap('Delete all data', 'Delete everything');

    expect(services.storage.getEntries()).toEqual({});
    expect(services.files.exportedFiles.size).toBe(0);
  });

  it('leaves an empty app that works, after a session has been open', async () => {
    const services = await renderSession();
    await tap('Back');
    await tapTab('Settings');

    await tap('Delete all data', 'Delete everything');

    await addContact('Eli');
    await relaunchApp(services);
    expect(getHeading('No sessions yet')).toBeVisible();
    await tapTab('Contacts');
    expect(getLabels('button', /, Rating /)).toEqual(['Eli, Rating 5']);
  });
});
