import { getArrivalCredit } from '../../../domain/rotation/gamesCredit.js';

import { createPlayer } from './support/factories.js';

describe('getArrivalCredit', () => {
  const arrivingPlayer = createPlayer('z', { status: 'resting', gamesPlayed: 1 });

  it('raises the games count to the mean of the playing players after their matches', () => {
    const players = [
      createPlayer('a', { gamesPlayed: 9 }),
      createPlayer('b', { status: 'playing', gamesPlayed: 2, gamesCredit: 2 }),
      createPlayer('c', { status: 'playing', gamesPlayed: 3 }),
    ];
    expect(getArrivalCredit(players, arrivingPlayer)).toBe(3.5);
  });

  it('uses the mean of the waiting players, to a quarter game, when nobody plays', () => {
    const players = [3, 3, 4].map((gamesPlayed) => createPlayer('a', { gamesPlayed }));
    expect(getArrivalCredit(players, arrivingPlayer)).toBe(2.25);
  });

  it.each(['resting', 'absent'])('ignores %s players', (status) => {
    const players = [createPlayer('a', { status, gamesPlayed: 9 })];
    expect(getArrivalCredit(players, arrivingPlayer)).toBe(0);
  });

  it('never lowers the credit', () => {
    const players = [createPlayer('a', { gamesPlayed: 2 })];
    expect(getArrivalCredit(players, { ...arrivingPlayer, gamesCredit: 4 })).toBe(4);
  });
});
