import { getArrivalCredit } from '../../../domain/rotation/gamesCredit.js';

import { createPlayer } from './support/factories.js';

describe('getArrivalCredit', () => {
  const arrivingPlayer = createPlayer('z', { status: 'resting', gamesPlayed: 1 });

  it('raises the games count to the highest among waiting and playing players', () => {
    const players = [
      createPlayer('a', { gamesPlayed: 3 }),
      createPlayer('b', { status: 'playing', gamesPlayed: 2, gamesCredit: 2 }),
    ];
    expect(getArrivalCredit(players, arrivingPlayer)).toBe(3);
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
