import { screen } from '@testing-library/react-native';

import { MAX_ROSTER_BYTES } from '../../constants/limits.js';
import {
  getAlert,
  getButton,
  getHeading,
  getLabels,
  tap,
  tapCheckboxes,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { PLAYER_NAMES, readStoredValues, startFirstCourt } from '../support/app/seedStorage.js';
import { getPlayerNames, getPlayerRows, renderSession } from '../support/app/sessionHome.js';

async function pasteList({ clipboard }, text) {
  clipboard.setText(text);
  await tap('Paste list');
}

/** Pastes `text` from the Add players sheet of a session that has no players by default. */
async function openPreview(text, options) {
  const services = await renderSession({ playerCount: 0, ...options });
  await tapTab('Players');
  await tap('Add players');
  await pasteList(services, text);
  return services;
}

const getRowLabels = () => getLabels('checkbox', /, /);

it('gets 30 players from the clipboard into a session in 3 taps', async () => {
  const names = PLAYER_NAMES.slice(0, 10).flatMap((name) =>
    ['Lin', 'Voss', 'Okafor'].map((surname) => `${name} ${surname}`),
  );
  const { clipboard } = await renderSession({ playerCount: 0 });
  clipboard.setText(names.map((name, index) => `${index + 1}. ${name}`).join('\n'));

  await tap('Add players', 'Paste list', 'Add 30 players');

  expect(screen.getByRole('tab', { name: 'Players 30' })).toBeVisible();
});

it('changes nothing before it is confirmed', async () => {
  const services = await renderSession({ playerCount: 0, segment: 'Players' });
  const storedValues = readStoredValues(services);

  await pasteList(services, 'Ada\nBen');
  await tap('Close');

  expect(readStoredValues(services)).toEqual(storedValues);
});

it('asks for the text when the clipboard is empty', async () => {
  await openPreview('');

  await typeText('Sign-up list', 'Ada\nBen');
  await tap('Preview', 'Add 2 players');

  expect(getPlayerNames()).toEqual(['Ada', 'Ben']);
});

it('refuses text over 1 MB, and names the limit', async () => {
  await openPreview('a'.repeat(MAX_ROSTER_BYTES + 1));

  expect(getAlert(/^That is over the limit of 1 MB/)).toBeVisible();
});

describe('the rows', () => {
  it('match contacts regardless of case, accents and width', async () => {
    await openPreview('ZOE\nａｄａ\nBen', {
      seed: ({ addContacts }) => addContacts(['Zoë', 'Ada'], { rating: 8 }),
    });

    await tap('Add 3 players');

    expect(getPlayerRows()).toMatchObject([
      { name: 'Zoë', rating: 8 },
      { name: 'Ada', rating: 8 },
      { name: 'Ben', rating: 5 },
    ]);
  });

  it('ask which contact is meant when two have the name', async () => {
    await openPreview('Ada', {
      seed({ addContacts }) {
        addContacts(['Ada'], { note: 'tall' });
        addContacts(['Ada'], { note: 'coach', rating: 9 });
      },
    });

    await tap('Apply list');
    expect(getHeading('Which Ada?')).toBeVisible();
    await tapRadio('Ada (coach)');
    await tap('Done', 'Add 1 player');

    expect(getPlayerRows()).toMatchObject([{ rating: 9 }]);
  });

  it('are ticked for confirmed players only', async () => {
    await openPreview("1. Ada\n2. Ben\nWaitlist\n1. Cleo\nCan't make it: Dov");

    expect(getRowLabels()).toHaveLength(4);
    await tap('Add 2 players');

    expect(getPlayerNames()).toEqual(['Ada', 'Ben']);
  });

  it('can be ticked and unticked', async () => {
    await openPreview('1. Ada\n2. Ben\nWaitlist\n1. Cleo');

    await tapCheckboxes('Ben', 'Cleo');
    await tap('Add 2 players');

    expect(getPlayerNames()).toEqual(['Ada', 'Cleo']);
  });

  it('can have their name and rating fixed', async () => {
    await openPreview('1. Aad');

    await tap('Edit Aad');
    await typeText('Name', 'Ada');
    await tapRadio('Rating 7');
    await tap('Done', 'Add 1 player');

    expect(getPlayerRows()).toMatchObject([{ name: 'Ada', rating: 7 }]);
  });

  it('take a level as the rating, and show one that is not valid', async () => {
    await openPreview('1. Ada Lv7\n2. Ben L12');

    expect(getRowLabels()).toEqual([
      'Ada, New contact · Rating 7',
      'Ben, New contact · Rating 5 · level “L12” is not 1–10',
    ]);
  });

  it('include a skipped line after one tap on it', async () => {
    await openPreview('Thursday badminton 7-9pm\n1. Ada\n2. Ben');

    await tap('Add as a player: Thursday badminton 7-9pm');

    expect(getButton('Add 3 players')).toBeEnabled();
  });
});

it('adds nobody twice, guests included, when the same list is imported again', async () => {
  const services = await openPreview('1. Ada +1\n2. Ben');
  await tap('Add 3 players', 'Add players');

  await pasteList(services, '1. Ada +1\n2. Ben');
  await tap('Apply list');

  expect(getPlayerNames()).toEqual(['Ada', 'Ada +1', 'Ben']);
});

it('is reverted by one Undo, with the contacts that it created', async () => {
  const services = await openPreview('Ada\nBen');
  await tap('Add 2 players');

  await tap('Undo');

  expect(getHeading('No players yet')).toBeVisible();
  expect(readStoredValues(services).contacts ?? []).toEqual([]);
});

it('keeps a guest out of the contacts and out of a duplicate', async () => {
  const services = await openPreview('1. Ada +1');

  await tap('Add 2 players', 'Back', 'Options for Club Night', 'Duplicate');

  await tapTab('Players');
  expect(getPlayerNames()).toEqual(['Ada']);
  expect(readStoredValues(services).contacts).toMatchObject([{ name: 'Ada' }]);
});

describe('players who are not on the list', () => {
  const OFFER_PATTERN = /not on this list as “Not here yet”$/;

  it('are marked as "Not here yet" by default', async () => {
    await openPreview('Ada\nEli', { playerCount: 3 });

    await tap('Add 1 player');

    expect(getPlayerNames({ status: 'Not here yet' })).toEqual(['Ben', 'Cleo']);
  });

  it('keep waiting when the offer is unticked', async () => {
    await openPreview('Ada\nEli', { playerCount: 3 });

    await tapCheckboxes(OFFER_PATTERN);
    await tap('Add 1 player');

    expect(getPlayerNames({ status: 'Waiting' })).toEqual(['Ada', 'Ben', 'Cleo', 'Eli']);
  });

  it('are left alone once the session has a match', async () => {
    await openPreview('Ada\nEli', { playerCount: 4, seed: startFirstCourt });

    expect(getButton('Add 1 player')).toBeEnabled();
    expect(screen.queryByRole('checkbox', { name: OFFER_PATTERN })).toBeNull();
  });
});
