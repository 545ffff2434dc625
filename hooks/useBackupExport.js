import { useState } from 'react';

import { useActions, useServices } from '../context/AppContext.js';
import { toCalendarDate } from '../utils/dates.js';

import { useFileExport } from './useFileExport.js';

/** Writes everything to one file and opens the share sheet. */
export function useBackupExport() {
  const { clock } = useServices();
  const { createBackup } = useActions();
  const exportFile = useFileExport();
  const [isExporting, setIsExporting] = useState(false);

  function exportBackup() {
    setIsExporting(true);
    return createBackup()
      .then((text) =>
        exportFile(`RallyRota backup ${toCalendarDate(clock.getTime())}`, 'json', text),
      )
      .finally(() => setIsExporting(false));
  }

  return { exportBackup, isExporting };
}
