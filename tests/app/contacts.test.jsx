import { screen } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { MAX_COUNTS } from '../../constants/limits.js';
import { createRange } from '../../utils/collections.js';
import {
  getAlert,
  getHeading,
  getInput,
  getLabels,
  queryAlert,
  tap,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';
import { getPlayerNames, getPlayerRows, openSession } from '../support/app/sessionHome.js';

async function renderContacts(seed) {
  const services = await renderApp({ seed });
  await tapTab('Contacts');
  return services;
}

const getContactLabels = () => getLabels('button', /, Rating \d+/);
const addAda = ({ addContacts }) => addContacts(['Ada']);

describe('the contact form', () => {
  it('adds the first contact from the empty state, with a rating and a note', async () => {
    await renderContacts();

    await tap('Add your first contact');
    await typeText('Name', '  Ada ');
    await tapRadio('Rating 8');
    await typeText('Note', 'left-handed');
    await tap('Save');

    expect(getContactLabels()).toEqual(['Ada, Rating 8 · left-handed']);
  });

  it('stays open and keeps the keyboard after "Save and add another"', async () => {
    await renderContacts();
    await tap('New contact');
    await typeText('Name', 'Ada');
    await tapRadio('Rating 8');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    TextInput.prototype.focus.mockClear();

    await tap('Save and add another');

    expect(getInput('Name')).toHaveDisplayValue('');
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
    expect(dismissKeyboard).not.toHaveBeenCalled();
    await typeText('Name', 'Ben');
    await tap('Save');
    expect(getContactLabels()).toEqual(['Ada, Rating 8', 'Ben, Rating 5']);
  });

  it.each([
    ['Name', '', 'This cannot be empty.'],
    ['Name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
    ['Note', 'a'.repeat(201), 'Use 200 characters or fewer.'],
  ])('rejects an invalid %s (case %#)', async (label, text, expectedError) => {
    await renderContacts(addAda);
    await tap(/^Ada, /);
    await typeText(label, text);

    await tap('Save');

    expect(getAlert(expectedError)).toBeVisible();
  });

  it('counts a name in code points', async () => {
    const name = '𠮷'.repeat(40);
    await renderContacts();
    await tap('New contact');
    await typeText('Name', name);

    await tap('Save');

    expect(getContactLabels()).toEqual([`${name}, Rating 5`]);
  });

  it('asks before it discards typed text', async () => {
    await renderContacts();
    await tap('New contact');
    await typeText('Name', 'Ada');

    await tap('Close', 'Keep editing');
    expect(getInput('Name')).toHaveDisplayValue('Ada');
    await tap('Close', 'Discard');

    expect(getHeading('No contacts yet')).toBeVisible();
  });

  it('shows an edit in the sessions that the contact has joined', async () => {
    await renderContacts(({ addSession }) => addSession({ names: ['Ada'] }));

    await tap(/^Ada, /);
    await typeText('Name', 'Ada L.');
    await tapRadio('Rating 9');
    await tap('Save');

    await tapTab('Sessions');
    await openSession();
    await tapTab('Players');
    expect(getPlayerRows()).toMatchObject([{ name: 'Ada L.', rating: 9 }]);
  });

  it('refuses a contact past the limit, and names the limit', async () => {
    const entries = createRange(MAX_COUNTS.contacts).map((index) => ({
      name: `P${index}`,
      rating: 5,
    }));
    await renderContacts(({ actions }) => actions.importContacts({ entries }));
    await tap('New contact');
    await typeText('Name', 'Ada');

    await tap('Save');

    expect(getAlert(/^You can keep up to 2,000 contacts/)).toBeVisible();
    expect(getInput('Name')).toHaveDisplayValue('Ada');
  });
});

describe('namesakes', () => {
  it('warns about a name that another contact has', async () => {
    await renderContacts(addAda);
    await tap('New contact');

    await typeText('Name', 'ada');

    expect(getAlert(/^Another contact has this name/)).toBeVisible();
  });

  it('does not warn about the contact that is being edited', async () => {
    await renderContacts(addAda);

    await tap(/^Ada, /);

    expect(queryAlert(/^Another contact has this name/)).toBeNull();
  });

  it('tells them apart by note, or by a number', async () => {
    await renderContacts(({ addContacts }) => {
      addContacts(['Ada']);
      addContacts(['Ada'], { note: 'tall' });
    });

    expect(getContactLabels()).toEqual(['Ada (1), Rating 5', 'Ada (tall), Rating 5']);
  });
});

describe('search', () => {
  const addThree = ({ addContacts }) => addContacts(['Ada', 'Zoë', '小安']);

  it.each(['ZOE', 'ｚｏｅ'])('finds Zoë by %s', async (query) => {
    await renderContacts(addThree);

    await typeText('Search contacts', query);

    expect(getContactLabels()).toEqual(['Zoë, Rating 5']);
  });

  it('says when nothing matches, until it is cleared', async () => {
    await renderContacts(addThree);

    await typeText('Search contacts', 'qq');
    expect(screen.getByText(/^Nothing matches your search/)).toBeVisible();
    await tap('Clear search');

    expect(getContactLabels()).toHaveLength(3);
  });
});

describe('deleting', () => {
  function addGroups({ addContacts, addGroup }) {
    addContacts(['Ada', 'Ben', 'Cleo']);
    addGroup('Pair', 'fixedPartners', ['Ada', 'Ben']);
    addGroup('Trio', 'playTogether', ['Ada', 'Ben', 'Cleo']);
  }

  it('names only the groups that are deleted too', async () => {
    await renderContacts(addGroups);

    await tap(/^Ada, /, 'Delete contact');

    expect(screen.getByText(/The group Pair would have one member left/)).toBeVisible();
  });

  it('removes the contact from the groups that remain', async () => {
    await renderContacts(addGroups);

    await tap(/^Ada, /, 'Delete contact', 'Delete');

    await tapTab('Groups');
    expect(getLabels('button', / · /)).toEqual(['Trio, Play together · Ben, Cleo']);
  });

  it('is undone with the groups', async () => {
    await renderContacts(addGroups);
    await tap(/^Ada, /, 'Delete contact', 'Delete');

    await tap('Undo');

    expect(getContactLabels()).toHaveLength(3);
    await tapTab('Groups');
    expect(getLabels('button', / · /)).toEqual([
      'Pair, Fixed partners · Ada, Ben',
      'Trio, Play together · Ada, Ben, Cleo',
    ]);
  });

  it('keeps the player in a session', async () => {
    await renderContacts(({ addSession }) => addSession({ names: ['Ada'] }));

    await tap(/^Ada, /, 'Delete contact', 'Delete');

    await tapTab('Sessions');
    await openSession();
    await tapTab('Players');
    expect(getPlayerNames()).toEqual(['Ada']);
  });
});
