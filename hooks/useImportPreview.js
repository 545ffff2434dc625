import { useState } from 'react';

import {
  createImportPlan,
  createPreviewRow,
  createRowFromSkippedLine,
  findUnlistedPlayerIds,
  resolvePreviewRows,
} from '../domain/importPreview.js';

import { useAppStore } from './useAppStore.js';

/** The editable rows of the preview of `roster`, and what importing them into `target` would do. */
export function useImportPreview(roster, target) {
  const contacts = useAppStore((state) => state.contacts);
  const data = useAppStore((state) => (target === 'session' ? state.openSession : null));
  const [skippedLines, setSkippedLines] = useState(roster.skippedLines);
  const [draftRows, setDraftRows] = useState(() =>
    roster.players.map((player, index) => createPreviewRow(player, `player:${index}`, data)),
  );
  const [hasEdits, setHasEdits] = useState(false);
  const rows = resolvePreviewRows(draftRows, data, contacts);

  function updateRow(key, changes) {
    setHasEdits(true);
    setDraftRows((current) =>
      current.map((row) => (row.key === key ? { ...row, ...changes } : row)),
    );
  }

  function addSkippedLine(line) {
    setHasEdits(true);
    setSkippedLines(skippedLines.filter((other) => other !== line));
    setDraftRows([...draftRows, createRowFromSkippedLine(line, `line:${line.lineNumber}`, data)]);
  }

  return {
    rows,
    skippedLines,
    hasEdits,
    updateRow,
    addSkippedLine,
    plan: createImportPlan(rows, data),
    unlistedPlayerIds: findUnlistedPlayerIds(rows, data),
    isEveryoneAbsent:
      data?.players.length > 0 && data.players.every((player) => !player.hasArrived),
  };
}
