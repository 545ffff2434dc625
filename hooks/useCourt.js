import { selectCourtMatch } from '../domain/selectors/matches.js';
import { findById } from '../utils/collections.js';

import { usePlayerNames, useSession } from './useAppStore.js';

/** Subscribes to one court and its match, and to nothing that another court changes. */
export function useCourt(courtId) {
  const { court, match, sport } = useSession((data) => ({
    court: findById(data.courts, courtId),
    match: selectCourtMatch(data, courtId),
    sport: data.session.sport,
  }));
  const namesA = usePlayerNames(match?.teamA ?? []);
  const namesB = usePlayerNames(match?.teamB ?? []);
  return { court, match, sport, namesA, namesB };
}
