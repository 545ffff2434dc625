import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  getHeading,
  getLabels,
  queryButton,
  tap,
  tapCheckboxes,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { relaunchApp, renderApp } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  SECOND_FOUR,
  SESSION_NAME,
  startFirstCourt,
} from '../support/app/seedStorage.js';
import {
  getCourt,
  getHistoryLabels,
  getPlayerNames,
  openSession,
} from '../support/app/sessionHome.js';

async function renderSessionList(seed) {
  return renderApp({
    seed(seeder) {
      seeder.addSession();
      seed?.(seeder);
    },
  });
}

function chooseFromCardMenu(...itemNames) {
  return tap(`Options for ${SESSION_NAME}`, ...itemNames);
}

const getCardLabels = () => getLabels('button', /^Club Night.*, Badminton/);
const archiveSession = ({ actions }) => actions.archiveSession();

describe('the card menu', () => {
  it('opens on a long press', async () => {
    await renderSessionList();

    fireEvent(getButton(/^Club Night, /), 'longPress');

    expect(['Duplicate', 'Edit', 'Archive', 'Delete'].map(queryButton)).not.toContain(null);
  });

  it('edits the session of that card, not the last one opened', async () => {
    await renderSessionList(({ addSession }) => addSession({ name: 'Ladder', playerCount: 0 }));
    await openSession('Ladder');
    await tap('Back');

    await chooseFromCardMenu('Edit');
    await typeText('Session name', 'Club Night B');
    await tap('Save', 'Back');

    expect(getCardLabels()).toEqual([expect.stringMatching(/^Club Night B, .* 12 players/)]);
    expect(getButton(/^Ladder, /)).toBeVisible();
  });
});

describe('Duplicate', () => {
  it('dates the copy today', async () => {
    await renderApp({ seed: ({ addSession }) => addSession({ date: '2027-01-05' }) });

    await chooseFromCardMenu('Duplicate', 'Back');

    expect(getButton(/^Club Night \(copy\), January 12, 2027/)).toBeVisible();
  });

  it('offers to check the players in as they arrive', async () => {
    await renderSessionList();
    await chooseFromCardMenu();

    await tapCheckboxes('Check in as they arrive');
    await tap('Duplicate');

    await tapTab('Players');
    expect(getPlayerNames({ status: 'Not here yet' })).toHaveLength(12);
  });
});

describe('Archive', () => {
  it('asks nothing when no match is on court or queued', async () => {
    await renderSessionList();

    await chooseFromCardMenu('Archive');

    expect(getCardLabels()).toEqual([expect.stringMatching(/, Archived$/)]);
  });

  it('asks before it cancels the matches on court and in the queue', async () => {
    await renderSessionList((seeder) => {
      startFirstCourt(seeder);
      seeder.queueMatch(SECOND_FOUR);
    });

    await chooseFromCardMenu('Archive');
    expect(screen.getByText(/^2 matches are on court or queued/)).toBeVisible();
    await tap('Cancel matches and archive');

    await openSession();
    expect(getHistoryLabels()).toEqual(Array(2).fill(expect.stringContaining('Cancelled')));
  });

  it('makes the session read-only', async () => {
    await renderSessionList(archiveSession);
    await openSession();

    await tapTab('Courts');
    expect(getCourt('Court 1')).toBeDisabled();
    await tapTab('Queue');
    expect(queryButton('Generate')).toBeNull();
    await tapTab('Players');
    expect(queryButton('Add players')).toBeNull();
    expect(getButton(/^Ada, /)).toBeDisabled();
    expect(getButton('Export')).toBeEnabled();
  });

  it('is reversed by Restore in the card menu', async () => {
    await renderSessionList(archiveSession);

    await chooseFromCardMenu('Restore');

    expect(getCardLabels()).toEqual([expect.stringMatching(/, Active$/)]);
  });

  it('is reversed by Restore on Session home', async () => {
    await renderSessionList(archiveSession);
    await openSession();

    await tap('Restore');

    await tapTab('Courts');
    expect(getCourt('Court 1')).toBeEnabled();
  });
});

describe('Delete', () => {
  const playOneMatch = ({ playMatch }) => playMatch('Court 1', FIRST_FOUR);

  it('names what will be lost, and deletes nothing after "Go back"', async () => {
    await renderSessionList(playOneMatch);

    await chooseFromCardMenu('Delete');
    expect(screen.getByText(/12 players and 1 match\./)).toBeVisible();
    await tap('Go back', 'Close');

    expect(getCardLabels()).toHaveLength(1);
  });

  it('removes the session for good and keeps the contacts', async () => {
    const services = await renderSessionList();

    await chooseFromCardMenu('Delete', 'Delete');

    await relaunchApp(services);
    expect(getHeading('No sessions yet')).toBeVisible();
    await tapTab('Contacts');
    expect(getLabels('button', /, Rating 5$/)).toHaveLength(12);
  });

  it('is undone with the matches', async () => {
    const services = await renderSessionList(playOneMatch);
    await chooseFromCardMenu('Delete', 'Delete');

    await tap('Undo');

    await relaunchApp(services);
    await openSession();
    await tapTab('History');
    expect(getHistoryLabels()).toHaveLength(1);
  });
});
