/** Thrown by `chooseItem` for an empty list: the action does not apply to the current state. */
export class NoChoiceError extends Error {}

export function requireChoice(isPossible) {
  if (!isPossible) {
    throw new NoChoiceError();
  }
}

/** Makes each choice from the next of `numbers`, so that fast-check can shrink the choices. */
export function createChooser(numbers) {
  let choiceCount = 0;

  function chooseInteger(min, max) {
    choiceCount += 1;
    return min + (numbers[choiceCount % numbers.length] % (max - min + 1));
  }

  function chooseItem(items) {
    requireChoice(items.length > 0);
    return items[chooseInteger(0, items.length - 1)];
  }

  function chooseItems(items, count) {
    const chosenItems = [];
    while (chosenItems.length < count) {
      chosenItems.push(chooseItem(items.filter((item) => !chosenItems.includes(item))));
    }
    return chosenItems;
  }

  return {
    chooseInteger,
    chooseItem,
    chooseBoolean: () => chooseInteger(0, 1) === 1,
    chooseId: (records) => chooseItem(records).id,
    chooseIds: (records, count) => chooseItems(records, count).map((record) => record.id),
  };
}
