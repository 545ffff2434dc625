import { applyChanges, diffRecords, invertChanges } from '../domain/recordChanges.js';
import { checkLimit } from '../domain/refusals.js';
import { indexContacts } from '../domain/selectors/contacts.js';
import {
  deleteContact,
  deleteGroup,
  importContacts,
  saveContact,
  saveGroup,
} from '../domain/transitions/contacts.js';

import { revertContactChanges } from './undo.js';

/** Each action returns a refusal or `{ changes }`, which `undoContactAction` takes. */
export function createContactActions({ getState, commit, getContext }) {
  const createAction = (transition) => (input) => {
    const state = getState();
    const result = transition(input, getContext());
    if (result.refusal) {
      return result;
    }
    const { contacts = state.contacts, groups = state.groups } = result;
    commit({ contacts, groups });
    return {
      changes: {
        contacts: diffRecords(state.contacts, contacts),
        groups: diffRecords(state.groups, groups),
      },
    };
  };

  function undoContactAction(changes) {
    const state = getState();
    const contacts = revertContactChanges(state, changes.contacts);
    const contactsById = indexContacts(contacts);
    const groupChanges = invertChanges(changes.groups).filter(
      ({ after }) => after?.memberIds.every((id) => contactsById.has(id)) ?? true,
    );
    const groups = applyChanges(state.groups, groupChanges);
    const limitRefusal =
      checkLimit('contacts', contacts.length) ?? checkLimit('groups', groups.length);
    if (limitRefusal) {
      return limitRefusal;
    }
    commit({ contacts, groups });
    return {};
  }

  return {
    saveContact: createAction(saveContact),
    importContacts: createAction(importContacts),
    deleteContact: createAction(deleteContact),
    saveGroup: createAction(saveGroup),
    deleteGroup: createAction(deleteGroup),
    undoContactAction,
  };
}
