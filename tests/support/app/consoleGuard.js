import { format } from 'node:util';

const messages = [];

/** Returns the text of each `console.error` and `console.warn` call since the last call. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

for (const method of ['error', 'warn']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

// Throwing inside the console call would be caught by the app's error boundary.
afterEach(() => {
  expect(takeConsoleMessages()).toEqual([]);
});
