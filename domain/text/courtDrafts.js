/** Appends a court for the Session editor, with the next default name that is not in use. */
export function appendCourtDraft(t, courts) {
  for (let number = courts.length + 1; ; number += 1) {
    const name = t('courts.defaultName', { number });
    const key = `new:${number}`;
    if (!courts.some((court) => court.name === name || court.key === key)) {
      return [...courts, { key, name }];
    }
  }
}
