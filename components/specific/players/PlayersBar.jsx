import { useOverlays, useStoreApi } from '../../../context/AppContext.js';
import { useTheme } from '../../../context/ThemeContext.jsx';
import { useTranslation } from '../../../context/TranslationContext.jsx';
import { formatPlayersCsv } from '../../../domain/csvExports.js';
import { useIsReadOnly } from '../../../hooks/useAppStore.js';
import { useFileExport } from '../../../hooks/useFileExport.js';
import BottomBar from '../../BottomBar.jsx';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';

import AddPlayersSheet from './AddPlayersSheet.jsx';

export default function PlayersBar() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const store = useStoreApi();
  const exportFile = useFileExport();
  const isReadOnly = useIsReadOnly();

  function exportPlayers() {
    const { openSession: data, contacts } = store.getState();
    exportFile(
      `${data.session.name} ${data.session.date}`,
      'csv',
      formatPlayersCsv(data, contacts),
    );
  }

  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('export.export')}
          onPress={exportPlayers}
          style={tw`grow`}
        />
        {!isReadOnly && (
          <Button
            icon="person-add"
            label={t('players.add')}
            onPress={() => openSheet(<AddPlayersSheet />)}
            style={tw`grow-3`}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
