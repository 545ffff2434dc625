import { screen } from '@testing-library/react-native';

import { takeConsoleMessages } from '../support/app/consoleGuard.js';
import {
  getAlert,
  getButton,
  getHeading,
  queryAlert,
  tap,
  tapTab,
} from '../support/app/controls.js';
import { advanceMinutes, relaunchApp, renderApp } from '../support/app/renderApp.jsx';
import { readStoredValues } from '../support/app/seedStorage.js';
import {
  finishCourt,
  getCourtLineup,
  getCourtState,
  getHistoryLabels,
  getPlayerNames,
  getSharedFile,
  openSession,
  renderSession,
  tapCourt,
} from '../support/app/sessionHome.js';

const getSessionCard = () => getButton(/^Tuesday Club Night, /);

it('hides the splash screen once the data has been read', async () => {
  const { splashScreen } = await renderApp();

  expect(splashScreen.isVisible()).toBe(false);
});

it('shows the same night after a relaunch', async () => {
  const services = await renderSession();
  await tap('Start all');
  await finishCourt('Court 1', 'Finish and start next');
  const lineups = ['Court 1', 'Court 2'].map(getCourtLineup);
  await advanceMinutes(services, 5);

  await relaunchApp(services);

  await openSession();
  expect(['Court 1', 'Court 2'].map(getCourtLineup)).toEqual(lineups);
  expect(screen.getAllByRole('timer', { name: '05:00' })).toHaveLength(2);
});

describe('a failed write', () => {
  async function failToStartMatch() {
    const services = await renderSession();
    services.storage.setWritesFailing(true);
    await tapCourt('Court 1');
    return services;
  }

  it('shows "Could not save" on every screen, also after a Retry that fails', async () => {
    await failToStartMatch();

    await tap('Retry');

    expect(getAlert('Could not save')).toBeVisible();
    await tap('Back');
    expect(getAlert('Could not save')).toBeVisible();
  });

  it('loses nothing when the host keeps tapping before Retry', async () => {
    const services = await failToStartMatch();
    await tapCourt('Court 2');
    await finishCourt('Court 1');
    services.storage.setWritesFailing(false);

    await tap('Retry');

    expect(queryAlert('Could not save')).toBeNull();
    await relaunchApp(services);
    await openSession();
    expect(['Court 1', 'Court 2'].map(getCourtState)).toEqual(['Free', 'Playing']);
    await tapTab('History');
    expect(getHistoryLabels()).toHaveLength(1);
  });

  it('is repeated by the next action', async () => {
    const services = await failToStartMatch();
    services.storage.setWritesFailing(false);

    await tapCourt('Court 2');

    expect(queryAlert('Could not save')).toBeNull();
  });
});

it('shows a failed read as an error, writes nothing, and reads again on Retry', async () => {
  const { storage } = await renderApp({ scenario: 'failed-read' });
  const storedEntries = storage.getEntries();
  expect(getHeading('Could not read your data')).toBeVisible();
  storage.setReadsFailing(false);

  await tap('Retry');

  expect(getSessionCard()).toBeVisible();
  expect(storage.getEntries()).toEqual(storedEntries);
});

it('leaves data of a newer format untouched, with a message', async () => {
  const services = await renderApp({ scenario: 'newer-format' });
  const writeCount = services.storage.getWriteCount();

  await relaunchApp(services);

  expect(getHeading('Update RallyRota')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
  expect(services.storage.getWriteCount()).toBe(writeCount);
});

describe('corrupt data', () => {
  it('is named in a notice that can be dismissed, and the rest is kept', async () => {
    await renderApp({ scenario: 'corrupt-data' });
    expect(getAlert('Could not read some stored data: groups')).toBeVisible();

    await tap('OK');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getSessionCard()).toBeVisible();
  });

  it('can be shared from Settings', async () => {
    const services = await renderApp({ scenario: 'corrupt-data' });
    await tapTab('Settings');

    await tap('Share unreadable data');

    expect(Object.values(JSON.parse(getSharedFile(services).text))).toEqual(['[{"id":']);
  });

  it("in one of a session's records is reported when the session opens", async () => {
    const services = await renderSession({ playerCount: 2 });
    const [key, [firstPlayer, secondPlayer]] = Object.entries(readStoredValues(services)).find(
      ([name]) => name.startsWith('players:'),
    );
    await services.storage.multiSet([
      [key, JSON.stringify([firstPlayer, { ...secondPlayer, status: 7 }])],
    ]);
    await relaunchApp(services);

    await openSession();

    expect(getAlert('Could not read some stored data: players')).toBeVisible();
    await tapTab('Players');
    expect(getPlayerNames()).toEqual(['Ada']);
  });
});

describe('a render error', () => {
  /** The timer of a match reads the clock while it renders. */
  async function causeRenderError() {
    const services = await renderApp({ scenario: 'club-night' });
    const clockSpy = jest.spyOn(services.clock, 'getTime').mockImplementation(() => {
      throw new Error('getTime: injected failure');
    });
    await openSession('Tuesday Club Night');
    clockSpy.mockRestore();
    expect(takeConsoleMessages().join()).toContain('getTime: injected failure');
    return services;
  }

  it('shows the recovery screen, and Retry returns to the data', async () => {
    await causeRenderError();
    expect(getHeading('Something went wrong')).toBeVisible();

    await tap('Retry');

    expect(getSessionCard()).toBeVisible();
  });

  it('still lets the host save a backup', async () => {
    const services = await causeRenderError();

    await tap('Save a backup');

    expect(JSON.parse(getSharedFile(services).text).sessions).toHaveLength(1);
  });
});
