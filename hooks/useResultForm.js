import { getWinner } from '../domain/selectors/matches.js';
import { parseTypedInteger } from '../utils/text.js';

import { useFormFields } from './useFormFields.js';

/** The typed scores and the chosen winner of `match`, and the `result` that they amount to. */
export function useResultForm(match) {
  const form = useFormFields({
    scoreA: String(match.scoreA ?? ''),
    scoreB: String(match.scoreB ?? ''),
    winner: match.winner,
  });
  const result = {
    scoreA: parseTypedInteger(form.values.scoreA),
    scoreB: parseTypedInteger(form.values.scoreB),
    winner: form.values.winner,
  };
  const hasScore = Number.isInteger(result.scoreA) && Number.isInteger(result.scoreB);
  const winner = hasScore ? getWinner(result) : result.winner;

  /** Choosing the team that the typed score has losing exchanges the two scores. */
  function toggleWinner(side) {
    if (!hasScore) {
      form.setValue('winner', winner === side ? null : side);
    } else if (winner !== side) {
      form.setValue('scoreA', form.values.scoreB);
      form.setValue('scoreB', form.values.scoreA);
    }
  }

  return { ...form, result, winner, toggleWinner };
}
