import { removeWhere, updateById } from '../../utils/collections.js';
import { normalizeForSearch } from '../../utils/text.js';
import { checkLimit, createFieldRefusal, parseFields } from '../refusals.js';
import { tagFieldsSchema } from '../schemas.js';
import { selectTaggedPlayerIds } from '../selectors/players.js';

import { getPlayer, getRecord } from './records.js';

/** Validates the text and color of the tag `tagId`, or of a new tag if `tagId` is undefined. */
function parseTagFields(data, { tagId, ...input }) {
  const result = parseFields(tagFieldsSchema, input);
  if (result.refusal) {
    return result;
  }
  const textKey = normalizeForSearch(result.fields.text);
  const isDuplicate = data.tags.some(
    (tag) => tag.id !== tagId && normalizeForSearch(tag.text) === textKey,
  );
  return isDuplicate ? createFieldRefusal({ text: { code: 'duplicateTag' } }) : result;
}

export function applyTag(data, { tagId, playerIds }) {
  getRecord(data.tags, tagId, 'tag');
  const taggedIds = selectTaggedPlayerIds(data, tagId);
  const newLinks = [...new Set(playerIds)]
    .filter((playerId) => !taggedIds.has(playerId))
    .map((playerId) => ({ sessionPlayerId: getPlayer(data, playerId).id, tagId }));
  return newLinks.length === 0 ? data : { ...data, playerTags: [...data.playerTags, ...newLinks] };
}

/** Creates a tag and applies it to `playerIds`. */
export function createTag(data, { text, color, playerIds = [] }, { createId }) {
  const { fields, refusal } = parseTagFields(data, { text, color });
  if (refusal) {
    return { refusal };
  }
  const tag = { ...fields, id: createId(), sessionId: data.session.id };
  return (
    checkLimit('tags', data.tags.length + 1) ??
    applyTag({ ...data, tags: [...data.tags, tag] }, { tagId: tag.id, playerIds })
  );
}

export function editTag(data, input) {
  getRecord(data.tags, input.tagId, 'tag');
  const { fields, refusal } = parseTagFields(data, input);
  return refusal ? { refusal } : { ...data, tags: updateById(data.tags, input.tagId, fields) };
}

export function removeTag(data, { tagId, playerIds }) {
  const playerIdSet = new Set(playerIds);
  const playerTags = removeWhere(
    data.playerTags,
    (link) => link.tagId === tagId && playerIdSet.has(link.sessionPlayerId),
  );
  return playerTags === data.playerTags ? data : { ...data, playerTags };
}

export function deleteTag(data, { tagId }) {
  const tag = getRecord(data.tags, tagId, 'tag');
  return {
    ...data,
    tags: data.tags.filter((other) => other !== tag),
    playerTags: removeWhere(data.playerTags, (link) => link.tagId === tagId),
  };
}
