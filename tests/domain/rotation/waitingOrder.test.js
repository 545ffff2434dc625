import { selectWaitingOrder } from '../../../domain/rotation/waitingOrder.js';

import { createData, createPlayers } from './support/factories.js';

function getOrder(ids, fieldsById) {
  const data = createData({ players: createPlayers(ids, fieldsById) });
  return selectWaitingOrder(data)
    .map(({ id }) => id)
    .join('');
}

describe('selectWaitingOrder', () => {
  it('puts the longest wait first, whatever the games count', () => {
    expect(getOrder('ab', { b: { waitMinutes: 1, gamesPlayed: 9 } })).toBe('ba');
  });

  it('breaks a tie by the lower games count, credit included', () => {
    expect(getOrder('ab', { a: { gamesCredit: 2 }, b: { gamesPlayed: 1 } })).toBe('ba');
  });

  it('breaks a remaining tie by check-in order', () => {
    expect(getOrder('cab')).toBe('cab');
  });

  it('holds only waiting players', () => {
    expect(getOrder('abc', { a: { status: 'playing' }, b: { status: 'resting' } })).toBe('c');
  });

  it('keeps its reference while the players do', () => {
    const data = createData({ players: createPlayers('ab') });
    expect(selectWaitingOrder({ ...data, matches: [] })).toBe(selectWaitingOrder(data));
  });
});
