import {
  getAlert,
  getButton,
  getHeading,
  getLabels,
  queryButton,
  tap,
  tapCheckboxes,
  tapRadio,
  tapSwitch,
  tapTab,
  typeText,
} from '../support/app/controls.js';
import { advanceMinutes, renderApp } from '../support/app/renderApp.jsx';
import { FIRST_FOUR, PLAYER_NAMES } from '../support/app/seedStorage.js';
import {
  getPlayerRow,
  getQueueLineups,
  getQueueLockStates,
  openPlayer,
  renderSession,
} from '../support/app/sessionHome.js';

const addPair = ({ addGroup }) => addGroup('Pair', 'fixedPartners', ['Ada', 'Ben']);

describe('the Groups tab', () => {
  const getGroupLabels = () => getLabels('button', / · /);

  async function renderGroups(seed) {
    await renderApp({
      seed(seeder) {
        seeder.addContacts(PLAYER_NAMES.slice(0, 5));
        seed?.(seeder);
      },
    });
    await tapTab('Contacts');
    await tapTab('Groups');
  }

  async function submitGroup(name, kind, memberNames) {
    await tap('New group');
    await typeText('Group name', name);
    await tapRadio(kind);
    await tapCheckboxes(...memberNames);
    await tap('Save');
  }

  it.each([
    ['Fixed partners', ['Ada', 'Ben']],
    ['Play together', FIRST_FOUR],
  ])('creates a "%s" group', async (kind, memberNames) => {
    await renderGroups();

    await submitGroup('Crew', kind, memberNames);

    expect(getGroupLabels()).toEqual([`Crew, ${kind} · ${memberNames.join(', ')}`]);
  });

  it.each([
    ['Fixed partners', 3],
    ['Play together', 1],
    ['Play together', 5],
  ])('rejects a "%s" group of %i', async (kind, memberCount) => {
    await renderGroups();

    await submitGroup('Crew', kind, PLAYER_NAMES.slice(0, memberCount));

    expect(getAlert(/^Fixed partners need exactly 2 members/)).toBeVisible();
  });

  it('rejects a group without a name', async () => {
    await renderGroups();

    await submitGroup('', 'Fixed partners', ['Ada', 'Ben']);

    expect(getAlert('This cannot be empty.')).toBeVisible();
  });

  it('changes the members of a group', async () => {
    await renderGroups(addPair);

    await tap(/^Pair, /);
    await tapCheckboxes('Ben', 'Cleo');
    await tap('Save');

    expect(getGroupLabels()).toEqual(['Pair, Fixed partners · Ada, Cleo']);
  });

  it('deletes a group, with Undo', async () => {
    await renderGroups(addPair);

    await tap(/^Pair, /, 'Delete group');
    expect(getHeading('No groups yet')).toBeVisible();
    await tap('Undo');

    expect(getGroupLabels()).toHaveLength(1);
  });
});

describe('in a session', () => {
  function addTwoTrios({ addGroup }) {
    addGroup('First trio', 'playTogether', ['Ada', 'Ben', 'Cleo']);
    addGroup('Second trio', 'playTogether', ['Dov', 'Eli', 'Fay']);
  }

  it("shows the group on its members' rows until it is switched off", async () => {
    await renderSession({ seed: addPair, segment: 'Players' });
    expect(getPlayerRow('Ben').badges).toEqual(['Pair']);

    await openPlayer('Ada');
    await tapSwitch('Pair');
    await tap('Close');

    expect(getPlayerRow('Ben').badges).toEqual([]);
  });

  it('says why Generate makes no match when the groups do not fit', async () => {
    await renderSession({ playerCount: 6, seed: addTwoTrios });

    await tap('Generate');

    expect(getAlert(/^The waiting groups do not fit one match/)).toBeVisible();
  });

  it('offers a pre-filled manual match when the groups leave a court empty', async () => {
    await renderSession({ playerCount: 6, seed: addTwoTrios, segment: 'Queue' });
    expect(getAlert(/^A court is empty because/)).toBeVisible();

    await tap('Set up a match', 'Play next');

    expect(getQueueLockStates()).toEqual(['Manual']);
    expect(getQueueLineups()[0]).toContain('Ada');
  });

  it('offers a manual match once the groups have kept someone waiting over 20 minutes', async () => {
    const services = await renderSession({
      playerCount: 10,
      courtCount: 1,
      seed(seeder) {
        addTwoTrios(seeder);
        seeder.startMatch('Court 1', ['Gus', 'Hal', 'Ivy', 'Jo']);
      },
    });
    await advanceMinutes(services, 19);
    expect(queryButton('Set up a match')).toBeNull();

    await advanceMinutes(services, 2);

    expect(getAlert('Group rules have kept Ada waiting over 20 minutes.')).toBeVisible();
    expect(getButton('Set up a match')).toBeVisible();
  });

  it('says which group is ignored, and why', async () => {
    await renderSession({
      seed(seeder) {
        addPair(seeder);
        seeder.addGroup('Other pair', 'fixedPartners', ['Ada', 'Cleo']);
      },
    });

    expect(
      getAlert('Other pair is ignored: with Pair someone would have two fixed partners.'),
    ).toBeVisible();
  });
});
