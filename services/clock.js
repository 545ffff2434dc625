export function createClock() {
  return { getTime: () => Date.now() };
}
