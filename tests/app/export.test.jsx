import { screen } from '@testing-library/react-native';

import { getAlert, queryAlert, tap, tapTab } from '../support/app/controls.js';
import { renderApp } from '../support/app/renderApp.jsx';
import { FIRST_FOUR } from '../support/app/seedStorage.js';
import { chooseFromSessionMenu, getSharedFile, renderSession } from '../support/app/sessionHome.js';

function renderPlayers(options) {
  return renderSession({ playerCount: 2, segment: 'Players', ...options });
}

const getSharedLines = (services) => getSharedFile(services).text.trim().split('\r\n');

describe('the player list', () => {
  it('joins tags, and keeps a name that looks like a formula as text', async () => {
    const services = await renderPlayers({
      names: ['=1+1'],
      seed: ({ addTag }) => ['Coach', 'New'].forEach((text) => addTag(text, ['=1+1'])),
    });

    await tap('Export');

    expect(getSharedLines(services)[1]).toMatch(/^"?'=1\+1"?,5,waiting,0,Coach; New$/);
  });

  it('has an English header and status in Traditional Chinese', async () => {
    const services = await renderPlayers({
      playerCount: 1,
      preferences: { locale: 'zh-Hant' },
      segment: '球友',
    });

    await tap('匯出');

    expect(getSharedLines(services)).toEqual([
      'name,rating,status,gamesPlayed,tags',
      'Ada,5,waiting,0,',
    ]);
  });

  it('has a file name without the characters that file systems reject', async () => {
    const services = await renderApp({
      seed: ({ addSession }) => addSession({ name: 'Tue/Thu: "A"?' }),
    });
    await tap(/^Tue.*Active$/);
    await tapTab('Players');

    await tap('Export');

    expect(getSharedFile(services).fileName).toMatch(/^Tue[^/:"?]*2027-01-12\.csv$/);
  });

  it('shows no message after the share sheet, which may have been cancelled', async () => {
    await renderPlayers();

    await tap('Export');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['files', 'Could not save'],
    ['sharing', /^Could not open the share sheet/],
  ])(
    'reports a failure of the %s service, and shares on Retry',
    async (serviceName, expectedMessage) => {
      const services = await renderPlayers();
      services[serviceName].setShouldFail(true);

      await tap('Export');
      expect(getAlert(expectedMessage)).toBeVisible();
      services[serviceName].setShouldFail(false);
      await tap('Retry');

      expect(services.sharing.sharedFiles).toHaveLength(1);
      expect(queryAlert(expectedMessage)).toBeNull();
    },
  );
});

it('exports the contacts as CSV', async () => {
  const services = await renderApp({
    seed: ({ addContacts }) => addContacts(['Ada'], { rating: 8, note: 'tall' }),
  });
  await tapTab('Contacts');

  await tap('Import and export', 'Export as CSV');

  expect(getSharedLines(services)).toEqual(['name,rating,note', 'Ada,8,tall']);
});

it('exports the matches as CSV from the summary', async () => {
  const services = await renderSession({
    seed: ({ playMatch }) => playMatch('Court 1', FIRST_FOUR, { scoreA: 21, scoreB: 18 }),
  });
  await chooseFromSessionMenu('Summary');

  await tap('Export matches');

  expect(getSharedLines(services).slice(1)).toEqual([
    '2027-01-12 19:00,Court 1,Ada; Ben,Cleo; Dov,21,18,A,10,finished',
  ]);
});
