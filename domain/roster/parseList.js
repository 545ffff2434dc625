/** Reads a chat message: lines become items, items form sections, and sections give players. */
import { MAX_COUNTS } from '../../constants/limits.js';

import { removeEmoji } from './characters.js';
import { isPlainName } from './entries.js';
import { readItems } from './items.js';
import { NO_LEVEL } from './levels.js';
import { ALPHANUMERIC_PATTERN } from './patterns.js';
import { createPlayer, mergeSections } from './players.js';
import { groupSections } from './sections.js';
import { selectPlayerEntries } from './selection.js';

const MAX_GUESTS_PER_PLAYER = 20;

function suggestName({ text, entries }) {
  const name = entries.length === 1 && !entries[0].hasDetail ? entries[0].name : '';
  return name || removeEmoji(text).replace(/\s+/g, ' ').trim();
}

export function parseList(rawText) {
  const text = rawText.replace(/[\v\f\u0085\u2028\u2029]/g, '\n');
  const lines = text.split('\n');
  const playersBySection = new Map();
  const skippedLines = [];
  let remainingGuestCount = MAX_COUNTS.players;

  function skipLine(lineNumber, suggestedName) {
    if (skippedLines[skippedLines.length - 1]?.lineNumber !== lineNumber) {
      const lineText = lines[lineNumber - 1].trim();
      skippedLines.push({ lineNumber, text: lineText, suggestedName: suggestedName || lineText });
    }
  }

  function addPlayers({ name, level, guestCount, status: remarkStatus }, item, section) {
    const players = playersBySection.get(section);
    const status = remarkStatus ?? item.status ?? section.type;
    players.push(createPlayer(name, status, level));
    if (guestCount > Math.min(MAX_GUESTS_PER_PLAYER, remainingGuestCount)) {
      skipLine(item.lineNumber, `${name} +1`);
      return;
    }
    remainingGuestCount -= guestCount;
    for (let guestNumber = 1; guestNumber <= guestCount; guestNumber += 1) {
      players.push(createPlayer(`${name} +${guestNumber}`, status, NO_LEVEL, true));
    }
  }

  const { items, isTruncated } = readItems(text);
  selectPlayerEntries(groupSections(items), (item, entries, section) => {
    if (entries.length === 0) {
      if (item.type !== 'slot' || item.entries.length > 0) {
        skipLine(item.lineNumber, suggestName(item));
      }
      return;
    }
    if (!playersBySection.has(section)) {
      playersBySection.set(section, []);
    }
    entries.forEach((entry) => addPlayers(entry, item, section));
    if (item.type !== 'slot' && entries.length < item.entries.length) {
      skipLine(item.lineNumber, item.entries.find((entry) => !isPlainName(entry)).name);
    }
  });
  if (isTruncated) {
    for (let index = items[items.length - 1].lineNumber - 1; index < lines.length; index += 1) {
      if (ALPHANUMERIC_PATTERN.test(lines[index])) {
        skipLine(index + 1, '');
      }
    }
  }
  return { players: mergeSections(playersBySection.values()), skippedLines };
}
