import { generateLineups } from '../../../domain/rotation/generateLineups.js';

import {
  createContext,
  createData,
  createGroup,
  createLockedMatch,
  createMatch,
  createPlayers,
  formatLineup,
  formatPlayers,
} from './support/factories.js';

function generate({ groups, contacts, lineupCount = 1, simultaneousCount = 1, ...dataFields }) {
  const counts = { lineupCount, simultaneousCount };
  return generateLineups(createData(dataFields), counts, createContext(groups, contacts));
}

const generateTeams = (options) => generate(options).map(formatLineup);
const generatePlayers = (options) => generate(options).map(formatPlayers);

function createRatedPlayers(ratings) {
  const ids = 'abcdefghijkl'.slice(0, ratings.length);
  return createPlayers(ids).map((player, index) => ({ ...player, rating: ratings[index] }));
}

describe('candidates', () => {
  it('returns no lineup for fewer than 4 waiting players', () => {
    const players = createPlayers('abcdef', {
      d: { status: 'resting' },
      e: { status: 'playing' },
      f: { status: 'absent' },
    });
    expect(generate({ players })).toEqual([]);
  });

  it('excludes the players of queued matches', () => {
    const matches = [createLockedMatch('ab-cd')];
    const players = createPlayers('abcdefgh');
    expect(generatePlayers({ players, matches, lineupCount: 2 })).toEqual(['efgh']);
  });

  it('returns at most lineupCount lineups', () => {
    expect(generate({ players: createPlayers('abcdefghijkl'), lineupCount: 2 })).toHaveLength(2);
  });

  it('uses the rating of the contact', () => {
    const players = createRatedPlayers([5, 5, 9, 1]);
    const contacts = [
      { id: 'contact-a', rating: 1 },
      { id: 'contact-b', rating: 9 },
      { id: 'contact-c', rating: 8 },
      { id: 'contact-d', rating: 10 },
    ];
    expect(generateTeams({ players, contacts })).toEqual(['ad-bc']);
  });

  it('pairs the closest ratings in singles', () => {
    const players = createRatedPlayers([2, 9, 3, 8]);
    const options = { players, defaultType: 'singles', lineupCount: 2 };
    expect(generateTeams(options)).toEqual(['a-c', 'b-d']);
  });
});

describe('modes', () => {
  it('keeps one level together in similarRatings', () => {
    const players = createRatedPlayers([2, 9, 2, 9, 2, 9, 3]);
    expect(generatePlayers({ players, rotationMode: 'similarRatings' })).toEqual(['aceg']);
  });

  it.each([
    ['standard', 'ab-cd'],
    ['balanced', 'ab-cd'],
    ['variety', 'ac-bd'],
  ])('weighs even teams against new partners in %s', (rotationMode, expectedTeams) => {
    const players = createRatedPlayers([7, 4, 5, 6]);
    const matches = [createMatch('ab-cd')];
    expect(generateTeams({ players, matches, rotationMode })).toEqual([expectedTeams]);
  });
});

describe('courts that are free together', () => {
  it('puts the match of the longest-waiting player first', () => {
    const players = createPlayers('abcdefgh', { g: { waitMinutes: 1 } });
    const [firstLineup] = generate({ players, lineupCount: 2, simultaneousCount: 2 });
    expect(firstLineup.teamA[0]).toBe('g');
  });

  it('sits out the last in order when one player is left over', () => {
    const players = createRatedPlayers([5, 5, 5, 5, 5, 5, 5, 10, 5]);
    const lineups = generatePlayers({ players, lineupCount: 3, simultaneousCount: 2 });
    expect([...lineups.join('')].sort().join('')).toBe('abcdefgh');
  });

  it('does not sit out the last in order when they are in a group', () => {
    const groups = [createGroup('fixedPartners', 'ai')];
    const players = createPlayers('abcdefghi');
    const lineups = generatePlayers({ players, groups, lineupCount: 2, simultaneousCount: 2 });
    expect(lineups.join('')).toContain('i');
  });

  it('does not sit out the last in order when a group needs them', () => {
    const groups = ['abc', 'de', 'fgh'].map((ids) => createGroup('playTogether', ids));
    const players = createPlayers('abcdefghi');
    const lineups = generatePlayers({ players, groups, lineupCount: 2, simultaneousCount: 2 });
    expect(lineups).toEqual(['abci']);
  });
});

describe('cancelled lineups', () => {
  const cancelledMatch = createMatch('ab-cd', 'cancelled');
  const players = createRatedPlayers([9, 3, 7, 5, 10]);

  it('chooses other players', () => {
    expect(generatePlayers({ players, matches: [cancelledMatch] })[0]).toContain('e');
  });

  it('chooses other teams when no other players wait', () => {
    const options = { players: players.slice(0, 4), matches: [cancelledMatch] };
    expect(generateTeams(options)).toEqual(['ad-bc']);
  });

  it('repeats the lineup when no other exists', () => {
    const groups = [createGroup('fixedPartners', 'ab')];
    const options = { players: players.slice(0, 4), groups, matches: [cancelledMatch] };
    expect(generateTeams(options)).toEqual(['ab-cd']);
  });

  it('allows the lineup again after a Finish', () => {
    const matches = [cancelledMatch, createMatch('wx-yz')];
    expect(generateTeams({ players, matches })).toEqual(['ab-cd']);
  });

  it('allows a lineup that was cancelled on court', () => {
    const matches = [createMatch('ab-cd', 'cancelled', { startedAt: 0 })];
    expect(generateTeams({ players, matches })).toEqual(['ab-cd']);
  });

  it('avoids the lineup as the leftover of courts that are free together', () => {
    const options = {
      players: createPlayers('abcdefgh'),
      matches: [createMatch('ef-gh', 'cancelled')],
      lineupCount: 2,
      simultaneousCount: 2,
    };
    expect(generatePlayers(options)).not.toContain('efgh');
  });
});

describe('groups', () => {
  it('keeps fixed partners in one team despite the gap', () => {
    const players = createRatedPlayers([10, 1, 10, 1]);
    const groups = [createGroup('fixedPartners', 'ac')];
    expect(generateTeams({ players, groups })).toEqual(['ac-bd']);
  });

  it('divides a playTogether group between the teams', () => {
    const players = createRatedPlayers([10, 10, 1, 1]);
    const groups = [createGroup('playTogether', 'ab')];
    expect(generate({ players, groups })[0].teamB).toContain('b');
  });

  it.each([
    ['waits for a member who is playing', 'playing', 'cdef'],
    ['schedules the other partner normally when one is resting', 'resting', 'acde'],
  ])('%s', (_, status, expectedPlayers) => {
    const players = createPlayers('abcdef', {
      a: { waitMinutes: 9 },
      b: { status },
      f: { gamesPlayed: 1 },
    });
    const groups = [createGroup('fixedPartners', 'ab')];
    expect(generatePlayers({ players, groups })).toEqual([expectedPlayers]);
  });

  it('uses the next required player when the first fits no lineup', () => {
    const players = createPlayers('abcde', { a: { waitMinutes: 30 } });
    const groups = [createGroup('fixedPartners', 'bc'), createGroup('fixedPartners', 'de')];
    expect(generateTeams({ players, groups })).toEqual(['bc-de']);
  });

  it('rotates the teams of a playTogether group of 4', () => {
    const groups = [createGroup('playTogether', 'abcd')];
    const matches = [createMatch('ab-cd'), createMatch('ac-bd')];
    expect(generateTeams({ players: createPlayers('abcd'), groups, matches })).toEqual(['ad-bc']);
  });
});
