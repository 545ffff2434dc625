import {
  getAlert,
  getButton,
  queryButton,
  tap,
  tapRadio,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { advanceMinutes } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  SECOND_FOUR,
  startFirstCourt,
} from '../support/app/seedStorage.js';
import {
  finishCourt,
  getPlayerNames,
  getPlayerRow,
  getPlayerRows,
  getQueueLineups,
  openPlayer,
  renderSession,
  selectPlayers,
  sortNames,
} from '../support/app/sessionHome.js';

function renderPlayers(options) {
  return renderSession({ segment: 'Players', ...options });
}

describe('the list', () => {
  it('is searched without regard to case or accents', async () => {
    await renderPlayers({ names: ['Ada', 'Zoë'] });

    await tap('Search players');
    await typeText('Search players', 'ZOE');

    expect(getPlayerNames()).toEqual(['Zoë']);
  });

  it('keeps separate records for two players with one name', async () => {
    await renderPlayers({ names: ['Ada', 'Ada'] });

    await openPlayer('Ada (2)');
    await tap('Rest');

    expect(getPlayerRows()).toMatchObject([
      { name: 'Ada (1)', status: 'Waiting' },
      { name: 'Ada (2)', status: 'Resting' },
    ]);
  });
});

describe('resting', () => {
  it('applies to a selection, and ends the selection', async () => {
    await renderPlayers();

    await selectPlayers('Ada', 'Cleo');
    await tap('Rest');

    expect(getPlayerNames({ status: 'Resting' })).toEqual(['Ada', 'Cleo']);
    expect(getButton('Add players')).toBeVisible();
  });

  it('ends with Resume, which starts a new wait', async () => {
    const services = await renderPlayers({
      seed: ({ actions, getPlayerIds }) =>
        actions.restPlayers({ playerIds: getPlayerIds(['Ada']) }),
    });
    await advanceMinutes(services, 8);

    await selectPlayers('Ada');
    await tap('Resume');

    expect(getButton(/^Ada, Waiting/)).toHaveTextContent(/0 min/);
  });

  it('takes effect for a playing player when the match ends', async () => {
    await renderPlayers({ seed: startFirstCourt });

    await openPlayer('Ada');
    await tap('Rest after match');
    expect(getButton(/^Ada, Playing/)).toHaveTextContent(/Rests next/);
    await tapTab('Courts');
    await finishCourt('Court 1');

    await tapTab('Players');
    expect(getPlayerNames({ status: 'Resting' })).toEqual(['Ada']);
  });

  it('rebuilds a provisional match without the player', async () => {
    await renderPlayers({ playerCount: 5, seed: generateMatches });

    await openPlayer('Ada');
    await tap('Rest');

    await tapTab('Queue');
    expect(getQueueLineups().map(sortNames)).toEqual([['Ben', 'Cleo', 'Dov', 'Eli']]);
  });

  it.each([
    ['Substitute Eli', [['Eli', 'Ben', 'Cleo', 'Dov']]],
    ['Cancel match', []],
  ])('offers "%s" for a player in a locked match', async (choice, expectedLineups) => {
    await renderPlayers({ playerCount: 5, seed: ({ queueMatch }) => queueMatch(FIRST_FOUR) });

    await openPlayer('Ada');
    await tap('Rest', choice);

    expect(getPlayerRow('Ada').status).toBe('Resting');
    await tapTab('Queue');
    expect(getQueueLineups()).toEqual(expectedLineups);
  });
});

describe('check-in', () => {
  it('takes one tap on the row', async () => {
    await renderPlayers({ isAbsent: true });

    await tap('Check in Cleo');

    expect(getPlayerNames({ status: 'Waiting' })).toEqual(['Cleo']);
  });

  it('has a filter for those who are not here yet', async () => {
    await renderPlayers({ playerCount: 3, isAbsent: true });
    await tap('Check in Ben');

    await tapRadio('Not here yet 2');

    expect(getPlayerNames()).toEqual(['Ada', 'Cleo']);
  });

  it('keeps the record of a player who leaves and returns', async () => {
    await renderPlayers({ seed: ({ playMatch }) => playMatch('Court 1', FIRST_FOUR) });
    await openPlayer('Ada');
    await tap('Mark as left');
    expect(getPlayerRow('Ada').status).toBe('Left');

    await tap('Check in Ada');

    expect(getPlayerRow('Ada')).toMatchObject({ status: 'Waiting', gameCount: 1 });
  });
});

describe('the player sheet', () => {
  it("edits the contact's rating", async () => {
    await renderPlayers();

    await openPlayer('Ada');
    await tapRadio('Rating 9');

    await tap('Close', 'Back');
    await tapTab('Contacts');
    expect(getButton('Ada, Rating 9')).toBeVisible();
  });

  it('removes a player who has no matches', async () => {
    await renderPlayers({ playerCount: 2 });

    await openPlayer('Ada');
    await tap('Remove from session');

    expect(getPlayerNames()).toEqual(['Ben']);
  });

  it('does not offer to remove a player who has played', async () => {
    await renderPlayers({ seed: ({ playMatch }) => playMatch('Court 1', FIRST_FOUR) });

    await openPlayer('Ada');

    expect(queryButton('Remove from session')).toBeNull();
  });
});

describe('"When am I on?"', () => {
  const queueTwoMatches = ({ queueMatch }) => [FIRST_FOUR, SECOND_FOUR].forEach(queueMatch);

  it.each([
    ['Ada', /In the match that is up next\./],
    ['Eli', /In match 2 of the queue\./],
    ['Jo', /^Waited 0 min.* number 10 of 12 /],
  ])('gives the queue position or the rank of %s', async (name, expectedMessage) => {
    await renderPlayers({ seed: queueTwoMatches });

    await openPlayer(name);

    expect(getAlert(expectedMessage)).toBeVisible();
  });

  it('names a partner who is still on court', async () => {
    await renderPlayers({
      seed(seeder) {
        seeder.addGroup('Pair', 'fixedPartners', ['Ada', 'Eli']);
        startFirstCourt(seeder);
      },
    });

    await openPlayer('Eli');

    expect(getAlert(/Waiting for Ada \(Pair\), who is still on court\./)).toBeVisible();
  });
});
