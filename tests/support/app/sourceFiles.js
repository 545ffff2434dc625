import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../../..');
const SOURCE_DIRECTORIES = ['app', 'components', 'context', 'domain', 'hooks', 'store'];

/** `{ path, text }` of each shipped file that can hold interface code or a translation key. */
export function listSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((name) => /\.jsx?$/.test(name))
      .map((name) => ({
        path: [directory, ...name.split(sep)].join('/'),
        text: readFileSync(join(ROOT_DIRECTORY, directory, name), 'utf8'),
      })),
  );
}
