import { MS_PER_MINUTE, MS_PER_SECOND } from '../constants/time.js';

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Whole minutes in `durationMs`; 0 for a negative duration, which a clock change can cause. */
export function toWholeMinutes(durationMs) {
  return Math.max(0, Math.floor(durationMs / MS_PER_MINUTE));
}

/** `mm:ss`, or `h:mm:ss` from one hour. */
export function formatElapsedTime(durationMs) {
  const totalSeconds = Math.max(0, Math.floor(durationMs / MS_PER_SECOND));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
