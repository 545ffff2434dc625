import { screen } from '@testing-library/react-native';

import { MS_PER_SECOND } from '../../constants/time.js';
import { createRange } from '../../utils/collections.js';
import {
  getAlert,
  getButton,
  getHeading,
  queryButton,
  tap,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { advanceMinutes, advanceTime } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  readStoredValues,
  startFirstCourt,
} from '../support/app/seedStorage.js';
import {
  finishCourt,
  getCourtLineup,
  getPlayerRow,
  openPlayer,
  openSession,
  renderSession,
  tapCourt,
} from '../support/app/sessionHome.js';

describe('the Undo button of a message', () => {
  it('puts a finished match back on court with its running timer', async () => {
    const services = await renderSession({ seed: startFirstCourt });
    await advanceMinutes(services, 11);
    await finishCourt('Court 1', 'Finish and start next');
    await advanceTime(services, 3 * MS_PER_SECOND);

    await tap('Undo');

    expect(getCourtLineup('Court 1')).toEqual(FIRST_FOUR);
    expect(screen.getByRole('timer')).toHaveTextContent('11:03');
  });

  it('restores the stored waits, games and queue exactly', async () => {
    const services = await renderSession({
      seed(seeder) {
        startFirstCourt(seeder);
        generateMatches(seeder);
      },
    });
    const storedEntries = readStoredValues(services);
    await advanceMinutes(services, 11);
    await finishCourt('Court 1', 'Finish and start next');

    await tap('Undo');

    expect(readStoredValues(services)).toEqual(storedEntries);
  });

  it('disappears by itself', async () => {
    const services = await renderSession();
    await tapCourt('Court 1');
    expect(getAlert('Match started · Court 1')).toBeVisible();

    await advanceMinutes(services, 1);

    expect(queryButton('Undo')).toBeNull();
  });

  it('is not offered in another session', async () => {
    await renderSession({
      seed: ({ addSession }) => addSession({ name: 'Ladder', playerCount: 0 }),
    });
    await tapCourt('Court 1');

    await tap('Back');
    await openSession('Ladder');

    expect(queryButton('Undo')).toBeNull();
  });

  it('works from the Sessions list', async () => {
    await renderSession();
    await tapCourt('Court 1');
    await tap('Back');

    await tap('Undo');

    expect(getButton(/^Club Night, .*, Active$/)).toBeVisible();
  });

  it('closes a sheet that shows what the undo removes', async () => {
    await renderSession({ segment: 'Players' });
    await openPlayer('Ada');
    await tap('New tag');
    await typeText('New tag', 'Coach');
    await tap('Create and apply');

    await tap('Undo');

    expect(getPlayerRow('Ada').badges).toEqual([]);
  });
});

describe('the session menu', () => {
  it('has nothing to undo or redo at first', async () => {
    await renderSession();

    await tap('Session menu');

    expect(getButton('Undo, Nothing to undo')).toBeDisabled();
    expect(getButton('Redo, Nothing to redo')).toBeDisabled();
  });

  it('undoes and redoes steps by name', async () => {
    await renderSession();
    await tapCourt('Court 1');
    const lineup = getCourtLineup('Court 1');
    await finishCourt('Court 1');

    await tap('Session menu', 'Undo, Match finished · Court 1', 'Undo, Match started · Court 1');
    await tap('Redo, Match started · Court 1', 'Close');

    expect(getCourtLineup('Court 1')).toEqual(lineup);
  });

  it('has nothing to redo after a new action', async () => {
    await renderSession();
    await tapCourt('Court 1');
    await tap('Undo');

    await tapCourt('Court 2');

    await tap('Session menu');
    expect(getButton('Redo, Nothing to redo')).toBeDisabled();
  });

  it('undoes the last 20 steps and no more', async () => {
    await renderSession({ playerCount: 1, segment: 'Players' });
    await openPlayer('Ada');
    for (const index of createRange(21)) {
      await tapRadio(`Rating ${1 + (index % 2)}`);
    }

    await tap('Close', 'Session menu', ...Array(20).fill('Undo, Rating changed · Ada'));

    expect(getButton('Undo, Nothing to undo')).toBeDisabled();
    await tap('Close');
    expect(getPlayerRow('Ada').rating).toBe(1);
  });
});

describe('undoing an add', () => {
  async function addNewPlayer() {
    await renderSession({ playerCount: 0 });
    await tap('Add players');
    await typeText('Name', 'Ada');
    await tap('Add');
  }

  async function openContacts() {
    await tap('Back');
    await tapTab('Contacts');
  }

  it('removes the contact that it created', async () => {
    await addNewPlayer();

    await tap('Undo');

    await openContacts();
    expect(getHeading('No contacts yet')).toBeVisible();
  });

  it('keeps a contact that has since been edited', async () => {
    await addNewPlayer();
    await openContacts();
    await tap(/^Ada, /);
    await tapRadio('Rating 8');
    await tap('Save');
    await tapTab('Sessions');
    await openSession();

    await tap('Session menu', 'Undo, Added · Ada', 'Close');

    await openContacts();
    expect(getButton('Ada, Rating 8')).toBeVisible();
  });
});
