/** Random form values. The few names make namesakes and duplicate tags common. */
import { MATCH_TYPES, ROTATION_MODES } from '../../../constants/options.js';
import { createRange } from '../../../utils/collections.js';
import { createSessionForm } from '../../support/testSession.js';

const NAMES = ['Amy', 'amy', 'Ben', 'Zoë', '王小明', '=Cy', 'Di +1', 'Ed', 'Flo', 'Gus'];

export const chooseName = ({ chooseItem }) => chooseItem(NAMES);

export function chooseProfile(chooser) {
  return { name: chooseName(chooser), rating: chooser.chooseInteger(1, 10) };
}

export function chooseProfiles(chooser) {
  return createRange(chooser.chooseInteger(1, 6)).map(() => chooseProfile(chooser));
}

export function chooseSessionForm({ chooseInteger, chooseItem }) {
  return createSessionForm({
    courtCount: chooseInteger(1, 3),
    defaultType: chooseItem([...MATCH_TYPES, 'doubles', 'doubles']),
    rotationMode: chooseItem(ROTATION_MODES),
    endTime: chooseItem([null, '21:00']),
  });
}

export function chooseResult({ chooseInteger, chooseItem }) {
  const score = { scoreA: chooseInteger(0, 99), scoreB: chooseInteger(0, 99) };
  return chooseItem([{}, { winner: 'B' }, score]);
}
