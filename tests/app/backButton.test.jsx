import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFakeBackButton } from '../../dev/fakes/fakeBackButton.js';
import { createBackButton } from '../../services/backButton.js';
import {
  getAlert,
  getButton,
  getHeading,
  getInput,
  tap,
  typeText,
} from '../support/app/controls.js';
import { flushUpdates, renderApp } from '../support/app/renderApp.jsx';
import { startFirstCourt } from '../support/app/seedStorage.js';
import {
  chooseFromSessionMenu,
  getCourtState,
  renderSession,
  tapCourt,
} from '../support/app/sessionHome.js';

let hardwareButton;
/** The device adapter, so that the sheets and the navigator subscribe to one list of handlers. */
const services = { backButton: createBackButton() };

beforeEach(() => {
  hardwareButton = createFakeBackButton();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => ({ remove: hardwareButton.subscribe(handler) }));
});

/** Resolves to false if Android would leave the app. */
async function pressBackButton() {
  let isHandled;
  act(() => {
    isHandled = hardwareButton.press();
  });
  await flushUpdates();
  return isHandled;
}

it('closes one sheet at a time, then the screen, then the app', async () => {
  await renderSession({ services, seed: startFirstCourt });
  await tapCourt('Court 1');
  await tap('Swap');

  await pressBackButton();
  expect(getButton('Finish')).toBeVisible();
  await pressBackButton();
  expect(getCourtState('Court 1')).toBe('Playing');
  await pressBackButton();
  expect(getHeading('Sessions')).toBeVisible();

  expect(await pressBackButton()).toBe(false);
});

it('asks before it closes a sheet with typed text', async () => {
  await renderSession({ services });
  await tap('Options for Court 1', 'Rename');
  await typeText('Court name', 'Show court');

  await pressBackButton();

  expect(getAlert('Discard your changes?')).toBeVisible();
  expect(getInput('Court name')).toHaveDisplayValue('Show court');
});

it('asks before it leaves the Session editor, and a second press keeps the input', async () => {
  await renderApp({ services });
  await tap('New session');
  await typeText('Session name', 'Friday');

  await pressBackButton();
  expect(getHeading('Discard your changes?')).toBeVisible();
  await pressBackButton();

  expect(getInput('Session name')).toHaveDisplayValue('Friday');
});

it('closes the display', async () => {
  await renderSession({ services });
  await chooseFromSessionMenu('Display for players');

  await pressBackButton();

  expect(getButton('Session menu')).toBeVisible();
});
