import { MAX_COUNTS } from '../../constants/limits.js';
import { createRange } from '../../utils/collections.js';
import {
  getAlert,
  getButton,
  getCheckbox,
  tap,
  tapCheckboxes,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { FIRST_FOUR, generateMatches, THIRD_FOUR } from '../support/app/seedStorage.js';
import {
  getPlayerNames,
  getPlayerRow,
  getQueueLineups,
  renderSession,
} from '../support/app/sessionHome.js';

/** Ada is in the session. Ben, Cleo and Dov are contacts, and Trio is Ada, Ben and Cleo. */
async function openAddPlayers() {
  await renderSession({
    names: ['Ada'],
    segment: 'Players',
    seed({ addContacts, addGroup }) {
      addContacts(['Ben', 'Cleo', 'Dov']);
      addGroup('Trio', 'playTogether', ['Ada', 'Ben', 'Cleo']);
    },
  });
  await tap('Add players');
}

describe('the Contacts tab', () => {
  it('adds the contacts that were ticked across searches', async () => {
    await openAddPlayers();

    await tapCheckboxes('Ben');
    await typeText('Search contacts', 'do');
    await tapCheckboxes('Dov');
    await tap('Add 2 players');

    expect(getPlayerNames({ status: 'Waiting' })).toEqual(['Ada', 'Ben', 'Dov']);
  });

  it('does not offer a contact who has joined', async () => {
    await openAddPlayers();

    expect(getCheckbox('Ada, Already in this session')).toBeDisabled();
  });

  it('selects all who have not joined', async () => {
    await openAddPlayers();

    await tap('Select all', 'Add 3 players');

    expect(getPlayerNames()).toEqual(FIRST_FOUR);
  });
});

describe('the Groups tab', () => {
  it('ticks the members of a group and adds those who have not joined', async () => {
    await openAddPlayers();
    await tapTab('Groups');

    await tap(/^Trio, /);
    expect(getCheckbox('Ben')).toBeChecked();
    await tap('Add 2 players');

    expect(getPlayerNames()).toEqual(['Ada', 'Ben', 'Cleo']);
  });

  it('leaves out a member who is unticked', async () => {
    await openAddPlayers();
    await tapTab('Groups');

    await tap(/^Trio, /);
    await tapCheckboxes('Ben');
    await tap('Add 1 player');

    expect(getPlayerNames()).toEqual(['Ada', 'Cleo']);
  });
});

describe('the New player tab', () => {
  it('opens first when there are no contacts, and adds one player after another', async () => {
    await renderSession({ playerCount: 0, segment: 'Players' });
    await tap('Add players');

    await typeText('Name', 'Eli');
    await tap('Save and add another');
    await typeText('Name', 'Fay');
    await tap('Add');

    expect(getPlayerNames()).toEqual(['Eli', 'Fay']);
  });

  it('also creates a contact', async () => {
    await openAddPlayers();
    await tapTab('New player');

    await typeText('Name', 'Eli');
    await tapRadio('Rating 7');
    await tap('Add', 'Back');

    await tapTab('Contacts');
    expect(getButton('Eli, Rating 7')).toBeVisible();
  });

  it('adds the typed name together with the ticks of another tab', async () => {
    await openAddPlayers();
    await tapCheckboxes('Ben');
    await tapTab('New player');

    await typeText('Name', 'Eli');
    await tap('Add 2 players');

    expect(getPlayerNames()).toEqual(['Ada', 'Ben', 'Eli']);
  });

  it('rejects a name that is too long', async () => {
    await openAddPlayers();
    await tapTab('New player');

    await typeText('Name', 'a'.repeat(41));
    await tap('Add');

    expect(getAlert('Use 40 characters or fewer.')).toBeVisible();
  });
});

it('adds players as "Not here yet" with "Check in as they arrive"', async () => {
  await openAddPlayers();

  await tapCheckboxes('Ben', 'Check in as they arrive');
  await tap('Add 1 player');

  expect(getPlayerRow('Ben').status).toBe('Not here yet');
});

it('leaves the queue as it was', async () => {
  await renderSession({
    playerCount: 8,
    segment: 'Queue',
    seed(seeder) {
      seeder.addContacts(THIRD_FOUR);
      generateMatches(seeder);
    },
  });
  const lineups = getQueueLineups();

  await tapTab('Players');
  await tap('Add players', 'Select all', 'Add 4 players');

  await tapTab('Queue');
  expect(getQueueLineups()).toEqual(lineups);
});

it('refuses a player past the limit, and names the limit', async () => {
  const names = createRange(MAX_COUNTS.players).map((index) => `P${index}`);
  await renderSession({ names, segment: 'Players' });
  await tap('Add players');
  await tapTab('New player');

  await typeText('Name', 'Ada');
  await tap('Add');

  expect(getAlert('A session holds up to 500 players.')).toBeVisible();
});
