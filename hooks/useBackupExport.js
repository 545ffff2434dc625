import { useState } from 'react';

import { MAX_BACKUP_BYTES } from '../constants/limits.js';
import { useActions, useServices } from '../context/AppContext.js';
import { createSizeRefusal } from '../domain/refusals.js';
import { isOverByteLimit } from '../utils/byteLength.js';
import { toCalendarDate } from '../utils/dates.js';

import { useFeedback } from './useFeedback.js';
import { useFileExport } from './useFileExport.js';

/** Writes everything to one file and opens the share sheet. */
export function useBackupExport() {
  const { clock } = useServices();
  const { createBackup } = useActions();
  const exportFile = useFileExport();
  const { showRefusal } = useFeedback();
  const [isExporting, setIsExporting] = useState(false);

  /** A file that Restore would refuse is not written, so that nobody relies on it. */
  function shareBackup(text) {
    if (isOverByteLimit(text, MAX_BACKUP_BYTES)) {
      return showRefusal(createSizeRefusal(MAX_BACKUP_BYTES, 'backupTooLarge').refusal);
    }
    return exportFile(`RallyRota backup ${toCalendarDate(clock.getTime())}`, 'json', text);
  }

  function exportBackup() {
    setIsExporting(true);
    return createBackup()
      .then(shareBackup)
      .finally(() => setIsExporting(false));
  }

  return { exportBackup, isExporting };
}
