import * as fc from 'fast-check';

import { applyChanges, diffRecords, invertChanges } from '../../domain/recordChanges.js';

const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ id }));

it('applies and reverts any edits, removals and additions', () => {
  const operationsArbitrary = fc.array(fc.constantFrom('keep', 'edit', 'remove', 'add'));
  const property = fc.property(operationsArbitrary, (operations) => {
    const records = operations.map((operation, id) => ({ id, operation }));
    const before = records.filter(({ operation }) => operation !== 'add');
    const after = records
      .filter(({ operation }) => operation !== 'remove')
      .map((record) => (record.operation === 'edit' ? { ...record, isEdited: true } : record));
    const changes = diffRecords(before, after);
    expect(applyChanges(before, changes)).toEqual(after);
    expect(applyChanges(after, invertChanges(changes))).toEqual(before);
  });
  fc.assert(property, { seed: 1 });
});

it('skips a change to a record that was edited in the meantime', () => {
  const changes = diffRecords([first, second], []);
  const editedSecond = { ...second, isEdited: true };
  expect(applyChanges([first, editedSecond], changes)).toEqual([editedSecond]);
});

it('keeps a record that was added in the meantime', () => {
  const changes = invertChanges(diffRecords([first, second], [second]));
  expect(applyChanges([second, third], changes)).toEqual([first, second, third]);
});

it('returns the same array when no change applies, so that nothing is written', () => {
  const records = [first];
  expect(applyChanges(records, diffRecords([], [first]))).toBe(records);
});
