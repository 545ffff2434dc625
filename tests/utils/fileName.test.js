import * as fc from 'fast-check';

import { createFileName } from '../../utils/fileName.js';

it.each([
  ['keeps Chinese', '週四夜羽 2027-01-14', '週四夜羽 2027-01-14.csv'],
  ['replaces characters that file systems reject', 'Tue/Thu: A*B?', 'Tue Thu A B.csv'],
  ['replaces characters that break a file URI', '#1 [100%]', '1 100.csv'],
  ['removes leading and trailing full stops', '../Club night...', 'Club night.csv'],
  ['avoids a Windows device name', 'con', '_con.csv'],
  ['uses a default when no character remains', ' ?/. ', 'RallyRota.csv'],
  ['truncates between code points', '🏸'.repeat(70), `${'🏸'.repeat(62)}.csv`],
])('%s', (_, baseName, expectedName) => {
  expect(createFileName(baseName, 'csv')).toBe(expectedName);
});

it('returns at most 255 bytes that survive a file URI, for any text', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(
          fc.string({ unit: 'binary', maxLength: 1 }),
          fc.string({ unit: 'binary-ascii', maxLength: 1 }),
        ),
        maxLength: 400,
        size: 'max',
      }),
      (baseName) => {
        const fileName = createFileName(baseName, 'json');
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(decodeURIComponent(new URL(`file:///${fileName}`).pathname)).toBe(`/${fileName}`);
      },
    ),
    { seed: 20270111, numRuns: 200 },
  );
});
