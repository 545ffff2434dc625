import { assertLegal, parseFields } from '../refusals.js';
import { sessionFormSchema, sessionSchema } from '../schemas.js';

import { setCourts } from './courts.js';
import { rebuildQueue } from './queueRebuild.js';
import { getRecord } from './records.js';

export function updateSession(data, changes) {
  const { success, data: session } = sessionSchema.safeParse({ ...data.session, ...changes });
  assertLegal(success, `session changes ${JSON.stringify(changes)} are not valid`);
  return { ...data, session };
}

/** Applies the Session editor's form. */
export function editSession(data, input, context) {
  const { fields, refusal } = parseFields(sessionFormSchema, input);
  if (refusal) {
    return { refusal };
  }
  const { courts, ...sessionFields } = fields;
  const nextData = setCourts(
    { ...data, session: { ...data.session, ...sessionFields } },
    courts,
    context,
  );
  const hasRotationChanged =
    fields.defaultType !== data.session.defaultType ||
    fields.rotationMode !== data.session.rotationMode;
  return hasRotationChanged && !nextData.refusal ? rebuildQueue(nextData, context) : nextData;
}

export function setRotationMode(data, { rotationMode }, context) {
  return rotationMode === data.session.rotationMode
    ? data
    : rebuildQueue(updateSession(data, { rotationMode }), context);
}

export function setColumnCount(data, { columnCount }) {
  return columnCount === data.session.columnCount ? data : updateSession(data, { columnCount });
}

export function disableGroup(data, { groupId }, context) {
  getRecord(context.groups, groupId, 'group');
  if (data.session.disabledGroupIds.includes(groupId)) {
    return data;
  }
  const disabledGroupIds = context.groups
    .map((group) => group.id)
    .filter((id) => id === groupId || data.session.disabledGroupIds.includes(id));
  return rebuildQueue(updateSession(data, { disabledGroupIds }), context);
}

export function enableGroup(data, { groupId }, context) {
  if (!data.session.disabledGroupIds.includes(groupId)) {
    return data;
  }
  const disabledGroupIds = data.session.disabledGroupIds.filter((id) => id !== groupId);
  return rebuildQueue(updateSession(data, { disabledGroupIds }), context);
}
