import { createInMemoryStorage } from '../../dev/fakes/inMemoryStorage.js';
import { createRepository } from '../../storage/repository.js';

import { EMPTY_SNAPSHOT } from './testData.js';

/** Launches a repository on `storage` and waits for the writes that loading causes. */
export async function loadRepository(storage) {
  const onSaveFailedChange = jest.fn();
  const repository = createRepository(storage, { onSaveFailedChange });
  const result = await repository.load();
  await repository.flush();
  return { storage, repository, onSaveFailedChange, ...result };
}

export function loadEntries(entries) {
  return loadRepository(createInMemoryStorage(entries));
}

/** The snapshot that the next launch would show. */
export async function readNextSnapshot(storage) {
  return (await loadEntries(storage.getEntries())).snapshot;
}

export async function encodeSnapshot(snapshot) {
  const { storage, repository } = await loadEntries({});
  repository.saveChanges(EMPTY_SNAPSHOT, snapshot);
  await repository.flush();
  return storage.getEntries();
}
