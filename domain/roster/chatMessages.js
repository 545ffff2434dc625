/** Recognizes the timestamps and sender names that chat apps add to copied messages. */

/** A date and a time in either order, up to the closing bracket. */
const STAMP = '(?=[^\\]]{0,30}\\d[:.]\\d\\d)[\\d/.:, apm上下午早晚-]{4,36}';

/** Each pattern captures the sender. */
const PREFIX_PATTERNS = [
  // WhatsApp, copied: "[11/01/2027, 18:02] Sam: "
  `\\[${STAMP}\\] ?([^:]{1,40}):`,
  // WhatsApp, exported: "11/01/2027, 18:02 - Sam: "
  '\\d{1,4}[/.]\\d\\d?[/.]\\d{1,4},? \\d\\d?:\\d\\d(?: ?[ap]m)? - ([^:\\d][^:]{0,39}):',
  // Telegram: "Sam, [11.01.2027 18:02]"
  `([^,\\[]{1,40}), \\[${STAMP}\\]:?`,
  // LINE, exported: the time, the sender and the message between tabs
  '(?:[上下]午)?\\d\\d?:\\d\\d(?: ?[ap]m)?\\t([^\\t]{1,40})\\t',
];
const PREFIX_PATTERN = new RegExp(`^(?:${PREFIX_PATTERNS.join('|')})`, 'i');

const ACCEPTANCE_PATTERN =
  /^(?:(?:i['’]?m |count me )?in|me(?: too)?|yes|\+1|我要?|報名)(?: please)?\W*$/i;
const DECLINE_PATTERN = /^(?:sorry,? )?(?:(?:i['’]?m )?out|can['’]?t make it|我?請假)\W*$/i;

/** Returns `{ sender, message }`, or null when `text` does not start a chat message. */
export function matchChatMessage(text) {
  const match = PREFIX_PATTERN.exec(text);
  return (
    match && { sender: match.slice(1).find(Boolean), message: text.slice(match[0].length).trim() }
  );
}

/** Returns the status that a reply such as "I'm in" gives its sender, or null. */
export function getReplyStatus(message) {
  if (DECLINE_PATTERN.test(message)) {
    return 'absent';
  }
  return ACCEPTANCE_PATTERN.test(message) ? 'confirmed' : null;
}
