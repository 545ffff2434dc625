/**
 * A transition has two ways to decline. An expected refusal is the value `{ refusal: { code } }`,
 * which the interface translates. An illegal input throws IllegalTransitionError.
 */
import { BYTES_PER_MEGABYTE, MAX_COUNTS } from '../constants/limits.js';

export class IllegalTransitionError extends Error {
  name = 'IllegalTransitionError';
}

export function assertLegal(isLegal, message) {
  if (!isLegal) {
    throw new IllegalTransitionError(message);
  }
}

export function createRefusal(code, details) {
  return { refusal: { code, ...details } };
}

/** Returns a refusal when `count` exceeds `MAX_COUNTS[item]`, otherwise null. */
export function checkLimit(item, count) {
  return count > MAX_COUNTS[item] ? createRefusal('limit', { item, max: MAX_COUNTS[item] }) : null;
}

export function createSizeRefusal(maxBytes, code = 'fileTooLarge') {
  return createRefusal(code, { maxMegabytes: maxBytes / BYTES_PER_MEGABYTE });
}

/** `fieldErrors` maps a dotted field path to `{ code, ...parameters }`. */
export function createFieldRefusal(fieldErrors) {
  return createRefusal('invalidFields', { fieldErrors });
}

/** Returns `{ fields }`, or a refusal with the first error of each invalid field. */
export function parseFields(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) {
    return { fields: data };
  }
  const fieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??= { code: issue.message, ...issue.params };
  }
  return createFieldRefusal(fieldErrors);
}
