import { nanoid } from 'nanoid/non-secure';

/** Short ids keep a session's matches below Android's limit of about 2 MB per stored value. */
const ID_LENGTH = 8;

export function createId() {
  return nanoid(ID_LENGTH);
}
