export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Maximum record counts. A refusal names the key, as in `{ code: 'limit', item: 'contacts' }`. */
export const MAX_COUNTS = {
  contacts: 2000,
  groups: 2000,
  sessions: 2000,
  players: 500,
  courts: 40,
  tags: 50,
  matches: 2000,
};

/** Maximum text lengths, in Unicode code points after trimming. */
export const MAX_LENGTHS = { playerName: 40, title: 60, note: 200, tagText: 20 };

export const MAX_ROSTER_BYTES = BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;

export const MIN_RATING = 1;
export const MAX_RATING = 10;
export const DEFAULT_RATING = 5;
export const MAX_SCORE = 99;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const MAX_UNDO_STEPS = 20;
