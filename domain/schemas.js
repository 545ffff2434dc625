/**
 * The data model. These schemas validate forms, stored data and backup files. A custom issue
 * message is a code that the interface translates. Timestamps are epoch milliseconds.
 */
import { z } from 'zod';

import {
  MAX_COUNTS,
  MAX_LENGTHS,
  MAX_RATING,
  MAX_SCORE,
  MAX_SPEECH_RATE,
  MIN_RATING,
  MIN_SPEECH_RATE,
} from '../constants/limits.js';
import {
  APPEARANCES,
  GROUP_KINDS,
  GROUP_SIZES,
  LOCALES,
  MATCH_TYPES,
  ROTATION_MODES,
  SPORTS,
  TAG_COLORS,
  TEAM_SIZES,
} from '../constants/options.js';
import { countCodePoints } from '../utils/text.js';

import { GAMES_CREDIT_STEP } from './rotation/gamesCredit.js';

/** Single-line text: control characters and lone surrogates become spaces, and the length counts code points. */
function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim())
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: 'tooLong',
      params: { max: maxLength },
    });
}

const idSchema = z.string().regex(/^[\w-]{1,16}$/);
const timestampSchema = z.int();
const countSchema = z.int().min(0);
const scoreSchema = z.int('score').min(0, 'score').max(MAX_SCORE, 'score').nullable();

export const playerNameSchema = createTextSchema(MAX_LENGTHS.playerName).min(1, 'required');
const titleSchema = createTextSchema(MAX_LENGTHS.title).min(1, 'required');
export const ratingSchema = z.int('rating').min(MIN_RATING, 'rating').max(MAX_RATING, 'rating');

export const contactFieldsSchema = z.object({
  name: playerNameSchema,
  rating: ratingSchema,
  note: createTextSchema(MAX_LENGTHS.note).default(''),
});

export const contactSchema = contactFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
});

export const groupFieldsSchema = z
  .object({ name: titleSchema, kind: z.enum(GROUP_KINDS), memberIds: z.array(idSchema) })
  .refine(
    ({ kind, memberIds }) =>
      new Set(memberIds).size === memberIds.length &&
      memberIds.length >= GROUP_SIZES[kind].min &&
      memberIds.length <= GROUP_SIZES[kind].max,
    { error: 'groupSize', path: ['memberIds'] },
  );

export const groupSchema = groupFieldsSchema.safeExtend({ id: idSchema });

const sessionFieldsSchema = z.object({
  name: titleSchema,
  sport: z.enum(SPORTS),
  date: z.iso.date('date'),
  /** Local time of day, `HH:mm`. */
  endTime: z.iso.time({ precision: -1, error: 'time' }).nullable().default(null),
  defaultType: z.enum(MATCH_TYPES),
  rotationMode: z.enum(ROTATION_MODES).default('standard'),
});

export const sessionSchema = sessionFieldsSchema.extend({
  id: idSchema,
  status: z.enum(['active', 'archived']),
  createdAt: timestampSchema,
  sourceSessionId: idSchema.nullable(),
  /** Columns of the court grid; null selects the default for the court count. */
  columnCount: z.int().min(1).max(MAX_COUNTS.courts).nullable(),
  disabledGroupIds: z.array(idSchema).max(MAX_COUNTS.groups),
});

export const courtFieldsSchema = z.object({ name: titleSchema });

export const sessionFormSchema = sessionFieldsSchema.extend({
  courts: z.array(courtFieldsSchema.extend({ id: idSchema.optional() })).min(1, 'required'),
});

const courtSchema = courtFieldsSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  order: countSchema,
  state: z.enum(['free', 'playing', 'unavailable']),
});

const playerSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** Null for a guest. May refer to a contact that has been deleted. */
  contactId: idSchema.nullable(),
  /** `name` and `rating` are copies from join time; the contact's apply while it exists. */
  name: playerNameSchema,
  rating: ratingSchema,
  status: z.enum(['waiting', 'playing', 'resting', 'absent']),
  /** The status that a playing player takes when the match ends, in place of `waiting`. */
  pendingStatus: z.enum(['resting', 'absent']).nullable(),
  /** Distinguishes an absent player who has left from one who has not checked in. */
  hasArrived: z.boolean(),
  gamesPlayed: countSchema,
  gamesCredit: z.number().min(0).multipleOf(GAMES_CREDIT_STEP),
  /** Null while resting or absent. Kept while playing, so that a swap can give the wait back. */
  waitingSince: timestampSchema.nullable(),
  totalWaitMs: countSchema,
  joinedAt: timestampSchema,
});

export const tagFieldsSchema = z.object({
  text: createTextSchema(MAX_LENGTHS.tagText).min(1, 'required'),
  color: z.enum(TAG_COLORS),
});

const tagSchema = tagFieldsSchema.extend({ id: idSchema, sessionId: idSchema });

const playerTagSchema = z.object({ sessionPlayerId: idSchema, tagId: idSchema });

export const matchResultSchema = z
  .object({
    scoreA: scoreSchema.default(null),
    scoreB: scoreSchema.default(null),
    winner: z.enum(['A', 'B']).nullable().default(null),
  })
  .refine(({ scoreA, scoreB }) => (scoreA === null) === (scoreB === null), {
    error: 'incompleteScore',
    path: ['scoreA'],
  });

const matchSchema = matchResultSchema
  .safeExtend({
    id: idSchema,
    sessionId: idSchema,
    type: z.enum(MATCH_TYPES),
    teamA: z.array(idSchema),
    teamB: z.array(idSchema),
    state: z.enum(['queued', 'onCourt', 'finished', 'cancelled']),
    courtId: idSchema.nullable(),
    /** Set when the court is removed from the session, so that History keeps its name. */
    courtName: titleSchema.nullable(),
    queuePos: countSchema.nullable(),
    manual: z.boolean(),
    isLocked: z.boolean(),
    startedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
  })
  .refine(isValidLineup, { error: 'lineup', path: ['teamA'] });

export function isValidLineup({ type, teamA, teamB }) {
  const teamSize = TEAM_SIZES[type];
  return (
    teamA.length === teamSize &&
    teamB.length === teamSize &&
    new Set([...teamA, ...teamB]).size === 2 * teamSize
  );
}

export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES),
  locale: z.enum(['system', ...LOCALES]),
  announce: z.boolean(),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
});

export const DEFAULT_PREFERENCES = {
  appearance: 'system',
  locale: 'system',
  announce: true,
  speechRate: 1,
};

/**
 * The record schema of each collection that a session owns. `SessionData`, which transitions and
 * selectors take as `data`, is `{ session, courts, players, tags, playerTags, matches }`.
 * `courts` is sorted by `order`, `players` by check-in, and ended `matches` by when they ended.
 */
export const SESSION_COLLECTION_SCHEMAS = {
  courts: courtSchema,
  players: playerSchema,
  tags: tagSchema,
  playerTags: playerTagSchema,
  matches: matchSchema,
};
