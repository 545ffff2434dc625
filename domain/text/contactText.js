import { getContactNames } from '../selectors/contacts.js';

import { joinDetails } from './formatters.js';

/** The `title` and `detail` of a contact's row. */
export function formatContact(t, contact, contacts) {
  const title = getContactNames(contacts).get(contact.id);
  const isNoteInTitle = title === `${contact.name} (${contact.note})`;
  return {
    title,
    detail: joinDetails([
      t('common.rating', { rating: contact.rating }),
      !isNoteInTitle && contact.note,
    ]),
  };
}
