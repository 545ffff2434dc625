/** Returns a `createId` function that yields "id000001", "id000002" and so on. */
export function createFakeIdGenerator() {
  let idCount = 0;
  return function createId() {
    idCount += 1;
    return `id${String(idCount).padStart(6, '0')}`;
  };
}
