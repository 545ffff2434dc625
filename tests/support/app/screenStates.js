import { screen } from '@testing-library/react-native';

import { tap, tapElement, tapTab } from './controls.js';
import { renderApp } from './renderApp.jsx';

const SESSION_CARD = /^Tuesday Club Night, /;
const SIGN_UP_LIST = 'Thursday 7-9pm\n1. Ada L12\n2. Otis\nWaitlist\n1. Rosa';

const tab = (name) => () => tapTab(name);
const checkbox = (name) => () => tapElement(screen.getAllByRole('checkbox', { name })[0]);
const firstButton = (name) => () => tapElement(screen.getAllByRole('button', { name })[0]);
const copy =
  (text) =>
  ({ clipboard }) =>
    clipboard.setText(text);

const contacts = ['club-night', tab('Contacts')];
const courts = ['busy-club', SESSION_CARD];
const finish = [...courts, /^Court 1, /];
const queue = [...courts, tab('Queue')];
const players = [...courts, tab('Players')];
const tags = [...players, checkbox(/^Select /), 'Apply tag'];
const history = [...courts, tab('History')];
const menu = [...courts, 'Session menu'];

/**
 * Each state is a dev scenario and the steps from launch: a button's name, or a function of the
 * services. Together they show every text input.
 */
const INPUT_STATES = {
  'Session editor': ['empty', 'New session', 'Save'],
  Contacts: contacts,
  'contact form': [...contacts, 'New contact'],
  'group form': [...contacts, tab('Groups'), 'New group', checkbox(/Rating/), 'Save'],
  'pasted text': ['empty', tab('Contacts'), 'Paste list'],
  'import row': ['empty', tab('Contacts'), copy(SIGN_UP_LIST), 'Paste list', 'Edit Ada'],
  'finish sheet': [...finish, checkbox(/ won$/), firstButton(/, Stays$/)],
  'court name': [...courts, 'Options for Court 1', 'Rename'],
  'player search': [...players, 'Search players'],
  'Add players': [...players, 'Add players'],
  'new player': [...players, 'Add players', tab('New player')],
  'new tag': tags,
  'tag editor': [...tags, 'Edit Coach'],
  'result correction': [...history, firstButton(/ \d+ – \d+, /)],
  'History filter': [...history, 'Filter by player'],
};

const OTHER_STATES = {
  Sessions: ['busy-club'],
  calendar: ['empty', 'New session', /^Date, /],
  Courts: [...courts, /^Court 3, /],
  Queue: queue,
  'Manual match': [...queue, 'Manual match', checkbox(/Rating/)],
  substitutes: [...finish, 'Swap', firstButton(/^Swap ./)],
  'player selection': [...players, checkbox(/^Select /)],
  'player sheet': [...players, firstButton(/, Waiting, /)],
  'import preview': [...players, 'Add players', copy(SIGN_UP_LIST), 'Paste list'],
  History: history,
  'session menu': menu,
  Display: [...menu, 'Display for players'],
  Summary: [...menu, 'Summary'],
  Settings: ['corrupt-data', tab('Settings')],
  'failed write': ['failed-write', SESSION_CARD, /^Court 1, /, 'Finish'],
};

const STATES = { ...INPUT_STATES, ...OTHER_STATES };

export const INPUT_STATE_NAMES = Object.keys(INPUT_STATES);
export const STATE_NAMES = Object.keys(STATES);

export async function renderState(stateName, preferences) {
  const [scenario, ...steps] = STATES[stateName];
  const services = await renderApp({ scenario, preferences });
  for (const step of steps) {
    await (typeof step === 'function' ? step(services) : tap(step));
  }
}

/** The host elements above `element`, nearest first. */
export function getHostAncestors({ parent }) {
  if (parent === null) {
    return [];
  }
  return [...(typeof parent.type === 'string' ? [parent] : []), ...getHostAncestors(parent)];
}
