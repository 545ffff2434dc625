/** Opens Session home, and reads its segments from their accessibility labels. */
import { screen } from '@testing-library/react-native';

import {
  getButton,
  getLabel,
  getLabels,
  tap,
  tapCheckboxes,
  tapElement,
  tapTab,
  typeText,
} from './controls.js';
import { renderApp } from './renderApp.jsx';
import { SESSION_NAME } from './seedStorage.js';

const QUEUE_ROW_PATTERN = /^(Up next|Match \d+), .*, (May change|Locked|Manual), /;
const HISTORY_ROW_PATTERN = /^[^,]+ vs .* · \d\d:\d\d/;
const PLAYER_ROW_PATTERN = /, Rating \d+ · \d+ games?/;

/** Matches a label whose first part is `text`, as in "Court 1, Free". */
export function matchFirstPart(text) {
  return new RegExp(`^${text.replace(/[()+.]/g, '\\$&')}, `);
}

export function openSession(name = SESSION_NAME) {
  return tap(matchFirstPart(name));
}

/**
 * Launches the app with one session, opens it on `segment`, and returns the services. `seed` runs
 * after the session has been added; the remaining options are those of the seeder's `addSession`.
 */
export async function renderSession(options = {}) {
  const { seed, segment, preferences, services, windowSize, ...sessionOptions } = options;
  const fakeServices = await renderApp({
    preferences,
    services,
    windowSize,
    seed(seeder) {
      seeder.addSession(sessionOptions);
      seed?.(seeder);
    },
  });
  await openSession();
  if (segment) {
    await tapTab(segment);
  }
  return fakeServices;
}

export function chooseFromSessionMenu(itemName) {
  return tap('Session menu', itemName);
}

/** The names in the "A and B vs C and D" part of `label`: team A, then team B. */
export function parseLineup(label) {
  return label
    .split(', ')
    .find((part) => part.includes(' vs '))
    .split(/ and | vs /);
}

export function getCourt(courtName) {
  return getButton(matchFirstPart(courtName));
}

export function tapCourt(courtName) {
  return tapElement(getCourt(courtName));
}

/** "Free", "Playing" or "Unavailable". */
export function getCourtState(courtName) {
  return getLabel(getCourt(courtName)).split(', ')[1];
}

export function getCourtLineup(courtName) {
  return parseLineup(getLabel(getCourt(courtName)));
}

export async function finishCourt(courtName, buttonName = 'Finish') {
  await tapCourt(courtName);
  await tap(buttonName);
}

export function getPreviewLineup() {
  return parseLineup(getLabel(getButton(/^Goes on next, /)));
}

/** Types into the score inputs of the open sheet. */
export async function typeScores(...scores) {
  const labels = screen.getAllByLabelText(/^Score for /).map(getLabel);
  for (const [index, score] of scores.entries()) {
    await typeText(labels[index], score);
  }
}

export function getQueueRows() {
  return screen.queryAllByRole('button').filter((row) => QUEUE_ROW_PATTERN.test(getLabel(row)));
}

export function getQueueLineups() {
  return getQueueRows().map(getLabel).map(parseLineup);
}

/** "May change", "Locked" or "Manual" for each queued match. */
export function getQueueLockStates() {
  return getQueueRows().map((row) => QUEUE_ROW_PATTERN.exec(getLabel(row))[2]);
}

export function getHistoryLabels() {
  return getLabels('button', HISTORY_ROW_PATTERN);
}

/** `{ name, status, rating, gameCount, badges }` for each row of the Players list. */
export function getPlayerRows() {
  return getLabels('button', PLAYER_ROW_PATTERN).map((label) => {
    const [name, status, detail, ...badges] = label.split(', ');
    const [rating, gameCount] = detail.match(/\d+/g).map(Number);
    return { name, status, rating, gameCount, badges };
  });
}

export function getPlayerRow(name) {
  return getPlayerRows().find((row) => row.name === name);
}

/** The sorted names of the listed players whose rows have all of `fields`. */
export function getPlayerNames(fields = {}) {
  return getPlayerRows()
    .filter((row) => Object.entries(fields).every(([field, value]) => row[field] === value))
    .map((row) => row.name)
    .sort();
}

export function openPlayer(name) {
  return tap(matchFirstPart(name));
}

export function selectPlayers(...names) {
  return tapCheckboxes(...names.map((name) => `Select ${name}`));
}

export function sortNames(names) {
  return [...names].sort();
}

/** The `{ fileName, text, format }` of the file that was last handed to the share sheet. */
export function getSharedFile({ files, sharing }) {
  const { uri, format } = sharing.sharedFiles.at(-1);
  return { ...files.exportedFiles.get(uri), format };
}
