/**
 * Splits lines into segments, `{ text, marker, lineNumber, followsBlank }`. A line has several
 * segments when it holds several numbered slots, and none when it is blank or only decoration.
 */
import { getReplyStatus, matchChatMessage } from './chatMessages.js';
import { matchMarker, splitNumberedItems } from './markers.js';
import { ALPHANUMERIC_PATTERN } from './patterns.js';

/** A reply such as "I'm in" counts as a slot that holds its sender. */
function findMarker(text, chatMessage) {
  const status = chatMessage && getReplyStatus(chatMessage.message);
  return status
    ? { number: null, status, content: chatMessage.sender, isCertain: true }
    : matchMarker(text);
}

/** Returns at most `maxCount` segments. */
export function readSegments(lines, maxCount) {
  const segments = [];
  let followsBlank = true;
  for (let index = 0; index < lines.length && segments.length < maxCount; index += 1) {
    const line = lines[index].trim();
    if (line === '' || !ALPHANUMERIC_PATTERN.test(line)) {
      followsBlank = true;
      continue;
    }
    const chatMessage = matchChatMessage(line);
    followsBlank ||= chatMessage !== null;
    for (const text of splitNumberedItems(
      chatMessage?.message ?? line,
      maxCount - segments.length,
    )) {
      segments.push({
        text,
        marker: findMarker(text, chatMessage),
        lineNumber: index + 1,
        followsBlank,
      });
      followsBlank = false;
    }
  }
  return segments;
}
