import { screen } from '@testing-library/react-native';

import {
  getAlert,
  getButton,
  getLabel,
  getLabels,
  runAccessibilityAction,
  tap,
  tapCheckboxes,
  tapElement,
  tapRadio,
  tapTab,
} from '../support/app/controls.js';
import { advanceMinutes } from '../support/app/renderApp.jsx';
import {
  FIRST_FOUR,
  generateMatches,
  SECOND_FOUR,
  startTwoCourts,
  THIRD_FOUR,
} from '../support/app/seedStorage.js';
import {
  finishCourt,
  getCourtLineup,
  getHistoryLabels,
  getQueueLineups,
  getQueueLockStates,
  getQueueRows,
  matchFirstPart,
  renderSession,
  sortNames,
} from '../support/app/sessionHome.js';

function renderQueue(options) {
  return renderSession({ seed: generateMatches, segment: 'Queue', ...options });
}

const queueThreeMatches = ({ queueMatch }) =>
  [FIRST_FOUR, SECOND_FOUR, THIRD_FOUR].forEach(queueMatch);
const pickPlayers = (names) => tapCheckboxes(...names.map(matchFirstPart));

describe('Generate', () => {
  it('says when too few players are waiting', async () => {
    await renderQueue({ playerCount: 3 });

    await tap('Generate');

    expect(getAlert('Not enough waiting players')).toBeVisible();
  });

  it('says when the queue is full', async () => {
    await renderQueue();

    await tap('Generate');

    expect(getAlert(/^The queue is full/)).toBeVisible();
  });

  it('gives each match a reason line', async () => {
    const services = await renderQueue({
      playerCount: 4,
      seed: ({ setRatings }) => setRatings({ Ada: 9, Ben: 7, Cleo: 5, Dov: 3 }),
    });
    await advanceMinutes(services, 14);

    await tap('Generate');

    expect(getLabel(getQueueRows()[0])).toMatch(
      /May change, Even 12 : 12 · \w+ waited 14 min · new partners$/,
    );
  });
});

describe('the order', () => {
  it.each([
    ['Move up', 2, [FIRST_FOUR, THIRD_FOUR, SECOND_FOUR]],
    ['Move down', 0, [SECOND_FOUR, FIRST_FOUR, THIRD_FOUR]],
    ['Play next', 2, [THIRD_FOUR, FIRST_FOUR, SECOND_FOUR]],
    ['Cancel match', 1, [FIRST_FOUR, THIRD_FOUR]],
  ])('changes with "%s" in the sheet of a match', async (itemName, rowIndex, expectedLineups) => {
    await renderQueue({ seed: queueThreeMatches });

    await tapElement(getQueueRows()[rowIndex]);
    await tap(itemName);

    expect(getQueueLineups()).toEqual(expectedLineups);
  });

  it('does not prevent a later match from starting on a chosen court', async () => {
    await renderQueue({ seed: queueThreeMatches });

    await tap(/^Match 3, /, 'Start on Court 2');

    expect(getQueueLineups()).toEqual([FIRST_FOUR, SECOND_FOUR]);
    await tapTab('Courts');
    expect(getCourtLineup('Court 2')).toEqual(THIRD_FOUR);
  });
});

describe('cancelling', () => {
  it("keeps the players' waits", async () => {
    const services = await renderQueue({ seed: queueThreeMatches });
    await advanceMinutes(services, 6);

    await runAccessibilityAction(getQueueRows()[0], 'Cancel match');

    await tapTab('Players');
    expect(getButton(/^Ada, Waiting/)).toHaveTextContent(/6 min/);
  });

  it('records the match in History', async () => {
    await renderQueue({ seed: queueThreeMatches });

    await runAccessibilityAction(getQueueRows()[0], 'Cancel match');

    await tapTab('History');
    expect(getHistoryLabels()).toEqual([
      'Ada and Ben vs Cleo and Dov, Cancelled, From the queue · 19:00',
    ]);
  });
});

describe('locks', () => {
  function queueBehindTwoCourts(seeder) {
    startTwoCourts(seeder);
    generateMatches(seeder);
  }

  async function finishFirstCourt() {
    await tapTab('Courts');
    await finishCourt('Court 1');
    await tapTab('Queue');
  }

  it('are set and removed by the host', async () => {
    await renderQueue();

    await runAccessibilityAction(getQueueRows()[1], 'Lock lineup');
    expect(getQueueLockStates()).toEqual(['May change', 'Locked', 'May change']);
    await runAccessibilityAction(getQueueRows()[1], 'Unlock lineup');

    expect(getQueueLockStates()).toEqual(['May change', 'May change', 'May change']);
  });

  it('are set on a match that is moved', async () => {
    await renderQueue();

    await runAccessibilityAction(getQueueRows()[1], 'Move up');

    expect(getQueueLockStates()[0]).toBe('Locked');
  });

  it('keep a lineup through a Finish', async () => {
    await renderQueue({ seed: queueBehindTwoCourts });
    const lineups = getQueueLineups();
    await runAccessibilityAction(getQueueRows()[0], 'Lock lineup');

    await finishFirstCourt();

    expect(getQueueLineups()).toEqual(lineups);
  });

  it('are absent from a generated match, which a Finish rebuilds without a History entry', async () => {
    await renderQueue({
      seed(seeder) {
        seeder.playMatch('Court 1', THIRD_FOUR);
        queueBehindTwoCourts(seeder);
      },
    });

    await finishFirstCourt();

    expect(sortNames(getQueueLineups()[0])).not.toEqual(THIRD_FOUR);
    await tapTab('History');
    expect(getHistoryLabels()).toHaveLength(2);
  });
});

describe('Manual match', () => {
  it('lists the longest wait first, and nobody who is playing', async () => {
    await renderQueue({
      seed(seeder) {
        seeder.playMatch('Court 1', FIRST_FOUR);
        seeder.startMatch('Court 1', SECOND_FOUR);
      },
    });

    await tap('Manual match');

    const names = getLabels('checkbox', /, Rating /).map((label) => label.split(', ')[0]);
    expect(names).toEqual([...THIRD_FOUR, ...FIRST_FOUR]);
  });

  it("shows each team's rating sum, and cannot be added with an empty slot", async () => {
    await renderQueue({ seed: ({ setRatings }) => setRatings({ Ada: 9, Ben: 7, Cleo: 3 }) });
    await tap('Manual match');

    await pickPlayers(['Ada', 'Ben', 'Cleo']);

    expect(screen.getByText('Rating 16')).toBeVisible();
    expect(screen.getByText('Rating 3')).toBeVisible();
    expect(getButton('Add to end')).toBeDisabled();
  });

  it.each([
    ['Play next', [SECOND_FOUR, FIRST_FOUR]],
    ['Add to end', [FIRST_FOUR, SECOND_FOUR]],
  ])('is queued with "%s"', async (buttonName, expectedLineups) => {
    await renderQueue({ seed: ({ queueMatch }) => queueMatch(FIRST_FOUR) });
    await tap('Manual match');

    await pickPlayers(SECOND_FOUR);
    await tap(buttonName);

    expect(getQueueLineups()).toEqual(expectedLineups);
    expect(getQueueLockStates()).toEqual(['Manual', 'Manual']);
  });

  it('can be singles in a doubles session, with players out of provisional matches', async () => {
    await renderQueue();
    await tap('Manual match');

    await tapRadio('Singles');
    await pickPlayers(['Ada', 'Ben']);
    await tap('Play next');

    const [manualLineup, ...rebuiltLineups] = getQueueLineups();
    expect(manualLineup).toEqual(['Ada', 'Ben']);
    expect(new Set([...manualLineup, ...rebuiltLineups.flat()]).size).toBe(10);
  });
});
