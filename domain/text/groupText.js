import { getContactNames } from '../selectors/contacts.js';

import { formatList, joinDetails } from './formatters.js';

export function formatGroupDetail(t, { kind, memberIds }, contacts) {
  const names = memberIds.map((contactId) => getContactNames(contacts).get(contactId));
  return joinDetails([t(`groups.${kind}`), formatList(t, names)]);
}

export function formatIgnoredGroup(t, { group, conflictingGroup, reason }) {
  return t(`groups.ignored.${reason}`, { name: group.name, otherName: conflictingGroup.name });
}
